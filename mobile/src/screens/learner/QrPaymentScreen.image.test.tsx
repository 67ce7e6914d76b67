import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Svg } from 'react-native-svg';

import { getAdapters } from '@/adapters/registry';
import { buildPayment } from '@test/fixtures/payments';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { QrPaymentScreen } from './QrPaymentScreen';

const QR_IMAGE = { name: 'jangwa-promptpay-JW7K2M9Q.png', base64: 'iVBORw0KGgo=' };

describe('the image', () => {
  beforeEach(async () => {
    mockApi.onPost('/bookings/booking-1/payments').reply(200, buildPayment());
    await renderScreen(QrPaymentScreen, { params: { bookingId: 'booking-1' } });
    // The native view that renders the PNG does not exist in Jest.
    screen.UNSAFE_getByType(Svg).instance.toDataURL = (callback) => callback(QR_IMAGE.base64);
  });

  it('is saved to photos', async () => {
    await pressButton('Save QR');

    expect(getAdapters().files.saveImage).toHaveBeenCalledWith(QR_IMAGE);
    expect(screen.getByText('QR saved. Now open your bank app.')).toBeOnTheScreen();
  });

  it('is shared', async () => {
    await pressButton('Share');

    expect(getAdapters().files.shareImage).toHaveBeenCalledWith(QR_IMAGE);
  });

  it('is not saved without permission', async () => {
    getAdapters().files.requestSavePermission.mockResolvedValue(false);

    await pressButton('Save QR');

    expect(getAdapters().files.saveImage).not.toHaveBeenCalled();
  });

  it('leads to Settings when the permission is refused', async () => {
    getAdapters().files.requestSavePermission.mockResolvedValue(false);
    Linking.openSettings.mockResolvedValue();
    await pressButton('Save QR');

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
