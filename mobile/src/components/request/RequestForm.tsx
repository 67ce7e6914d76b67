import { StackActions, useNavigation } from '@react-navigation/native';
import { notificationAsync } from 'expo-haptics';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { getErrorCode } from '@/api/errors';
import type { BookingDetail, BookingQuote } from '@/api/generated';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SwitchRow } from '@/components/ui/Switch';
import { useCreateBookingMutation, useQuoteQuery } from '@/hooks/bookings/useBookingRequest';
import { type DraftSources, useRequestDraft } from '@/hooks/bookings/useRequestDraft';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { showSnackbar } from '@/store/snackbar';
import {
  buildBookingInput,
  buildQuoteInput,
  MAX_REQUEST_MESSAGE_LENGTH,
  type RequestDraft,
} from '@/utils/requestDraft';

import { AddressField } from './AddressField';
import { BlockedRequest } from './BlockedRequest';
import { ContinuationSummary } from './ContinuationSummary';
import { LanguageField } from './LanguageField';
import { LearnerFields } from './LearnerFields';
import { MessageField } from './MessageField';
import { PaymentFields } from './PaymentFields';
import { type FailedSubmission, RequestFooter } from './RequestFooter';
import { SeriesFields } from './SeriesFields';
import { SubjectOfferChips } from './SubjectOfferChips';
import { TimeFields } from './TimeFields';
import { FIELD_BY_ERROR_CODE, type ValidatedField } from './validatedFields';

export function RequestForm(sources: DraftSources): ReactElement {
  const { teacher, sourceBooking, continuation } = sources;
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const navigation = useNavigation();
  const { draft, updateDraft, hasUnsavedChanges } = useRequestDraft(sources);
  const quoteQuery = useQuoteQuery(buildQuoteInput(draft));
  const isBlocked = teacher.isBlocked || getErrorCode(quoteQuery.error) === 'user_blocked';
  const { disableGuard } = useDiscardGuard(hasUnsavedChanges && !isBlocked);
  const createMutation = useCreateBookingMutation();
  const [invalidField, setInvalidField] = useState<ValidatedField | null>(null);
  const [failedSubmission, setFailedSubmission] = useState<FailedSubmission | null>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldOffsetsRef = useRef({ time: 0, message: 0, address: 0 });

  function clearErrors(): void {
    setInvalidField(null);
    setFailedSubmission(null);
  }

  function handleChange(changes: Partial<RequestDraft>): void {
    clearErrors();
    updateDraft(changes);
  }

  function scrollToField(field: ValidatedField): void {
    setInvalidField(field);
    scrollRef.current?.scrollTo({ y: fieldOffsetsRef.current[field] });
  }

  function storeFieldOffset(field: ValidatedField, { nativeEvent }: LayoutChangeEvent): void {
    fieldOffsetsRef.current[field] = nativeEvent.layout.y;
  }

  function openBooking(bookingId: string): void {
    disableGuard();
    navigation.dispatch(StackActions.replace('BookingDetail', { bookingId }));
  }

  function handleSuccess(booking: BookingDetail): void {
    void notificationAsync();
    showSnackbar(t('request.sent', { name: getFirstName(teacher) }));
    openBooking(booking.id);
  }

  function handleError(error: Error, sentQuote: BookingQuote): void {
    const code = getErrorCode(error);
    const field = code && FIELD_BY_ERROR_CODE[code];
    if (field) scrollToField(field);
    else setFailedSubmission({ error, quote: sentQuote });
  }

  function handleSubmit(sentQuote: BookingQuote): void {
    clearErrors();
    const body = buildBookingInput(draft, sentQuote);
    if (!body) return scrollToField(draft.startAt ? 'address' : 'time');
    if (draft.message.length > MAX_REQUEST_MESSAGE_LENGTH) return scrollToField('message');
    createMutation.mutate(body, {
      onSuccess: handleSuccess,
      onError: (error) => handleError(error, sentQuote),
    });
  }

  if (isBlocked) return <BlockedRequest teacher={teacher} />;
  const quote = quoteQuery.data;
  const fieldProps = { teacher, draft, onChange: handleChange };
  return (
    <>
      <ScrollContent ref={scrollRef}>
        {sourceBooking && continuation && (
          <ContinuationSummary {...{ teacher, draft, sourceBooking, continuation, quote }} />
        )}
        <SubjectOfferChips {...fieldProps} />
        <TimeFields {...fieldProps} quoteQuery={quoteQuery} isInvalid={invalidField === 'time'} />
        <LearnerFields {...fieldProps} />
        <SeriesFields {...fieldProps} quote={quote} />
        <View onLayout={(event) => storeFieldOffset('message', event)}>
          <MessageField {...fieldProps} />
        </View>
        <View onLayout={(event) => storeFieldOffset('address', event)}>
          <AddressField {...fieldProps} isInvalid={invalidField === 'address'} />
        </View>
        <LanguageField {...fieldProps} />
        <SwitchRow
          icon="camera-outline"
          title={t('request.mediaAllowed')}
          isOn={draft.mediaAllowed}
          onChange={(mediaAllowed) => handleChange({ mediaAllowed })}
        />
        <PaymentFields {...fieldProps} quote={quote} />
      </ScrollContent>
      <RequestFooter
        startAt={draft.startAt}
        quoteQuery={quoteQuery}
        failedSubmission={failedSubmission}
        isSubmitting={createMutation.isPending}
        onSubmit={handleSubmit}
        onOpenBooking={openBooking}
      />
    </>
  );
}
