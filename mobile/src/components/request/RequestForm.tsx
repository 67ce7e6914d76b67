import { StackActions, useNavigation } from '@react-navigation/native';
import { notificationAsync } from 'expo-haptics';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { getErrorCode, translateErrorCode } from '@/api/errors';
import type { BookingDetail, BookingQuote } from '@/api/generated';
import { SlotPicker } from '@/components/slots/SlotPicker';
import { FieldError } from '@/components/ui/FieldError';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useCreateBookingMutation, useQuoteQuery } from '@/hooks/useBookingRequest';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatters } from '@/hooks/useFormatters';
import { type DraftSources, useRequestDraft } from '@/hooks/useRequestDraft';
import { showSnackbar } from '@/store/snackbar';
import { buildBookingInput, buildQuoteInput, type RequestDraft } from '@/utils/requestDraft';

import { AddressField } from './AddressField';
import { LessonFields } from './LessonFields';
import { PaymentFields } from './PaymentFields';
import { RequestFooter } from './RequestFooter';
import { SeriesFields } from './SeriesFields';
import { SubjectOfferChips } from './SubjectOfferChips';

type FieldErrorCode = 'slot_missing' | 'slot_taken' | 'address_missing' | 'outside_travel_radius';

export function RequestForm(sources: DraftSources): ReactElement {
  const { teacher } = sources;
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const navigation = useNavigation();
  const { draft, updateDraft, hasUnsavedChanges } = useRequestDraft(sources);
  const { disableGuard } = useDiscardGuard(hasUnsavedChanges);
  const quoteQuery = useQuoteQuery(buildQuoteInput(draft));
  const createMutation = useCreateBookingMutation();
  const [fieldError, setFieldError] = useState<FieldErrorCode | null>(null);
  const [submitError, setSubmitError] = useState<Error | null>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const addressOffsetRef = useRef(0);

  function clearErrors(): void {
    setFieldError(null);
    setSubmitError(null);
  }

  function handleChange(changes: Partial<RequestDraft>): void {
    clearErrors();
    updateDraft(changes);
  }

  function handleSlotChange(startAt: string | null): void {
    // The picker itself clears a taken slot, whose error must stay.
    if (startAt) clearErrors();
    updateDraft({ startAt, skippedStartTimes: [] });
  }

  function showFieldError(code: FieldErrorCode): void {
    const isSlotError = code === 'slot_missing' || code === 'slot_taken';
    setFieldError(code);
    scrollRef.current?.scrollTo({ y: isSlotError ? 0 : addressOffsetRef.current });
  }

  function handleError(error: Error): void {
    const code = getErrorCode(error);
    if (code === 'slot_taken' || code === 'outside_travel_radius') showFieldError(code);
    else setSubmitError(error);
  }

  function handleSuccess(booking: BookingDetail): void {
    void notificationAsync();
    showSnackbar(t('request.sent', { name: getFirstName(teacher) }));
    disableGuard();
    navigation.dispatch(StackActions.replace('BookingDetail', { bookingId: booking.id }));
  }

  function handleSubmit(quote: BookingQuote): void {
    clearErrors();
    const body = buildBookingInput(draft, quote);
    if (body) createMutation.mutate(body, { onSuccess: handleSuccess, onError: handleError });
    else showFieldError(draft.startAt ? 'address_missing' : 'slot_missing');
  }

  function storeAddressOffset({ nativeEvent }: LayoutChangeEvent): void {
    addressOffsetRef.current = nativeEvent.layout.y;
  }

  const fieldProps = { teacher, draft, onChange: handleChange };
  return (
    <>
      <ScrollContent ref={scrollRef}>
        <SubjectOfferChips {...fieldProps} />
        {fieldError === 'slot_missing' && <FieldError message={t('request.slots.required')} />}
        {fieldError === 'slot_taken' && <FieldError message={translateErrorCode(fieldError, t)} />}
        <SlotPicker
          teacherId={teacher.id}
          durationMin={draft.durationMin}
          value={draft.startAt}
          onChange={handleSlotChange}
          onTaken={() => showFieldError('slot_taken')}
        />
        <LessonFields {...fieldProps} />
        <View onLayout={storeAddressOffset}>
          <AddressField
            {...fieldProps}
            isReportedMissing={fieldError === 'address_missing'}
            isRefused={fieldError === 'outside_travel_radius'}
          />
        </View>
        <SeriesFields {...fieldProps} lessons={quoteQuery.data?.lessons ?? []} />
        <PaymentFields {...fieldProps} quote={quoteQuery.data} />
      </ScrollContent>
      <RequestFooter
        startAt={draft.startAt}
        quoteQuery={quoteQuery}
        submitError={submitError}
        isSubmitting={createMutation.isPending}
        onSubmit={handleSubmit}
      />
    </>
  );
}
