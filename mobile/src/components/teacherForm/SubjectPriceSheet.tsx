import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Subject, SubjectPrice } from '@/api/generated';
import { AmountField } from '@/components/ui/AmountField';
import { Artwork } from '@/components/ui/Artwork';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { SUBJECT_ARTWORK, SUBJECTS } from '@/constants/subjects';
import { MAX_PRICE_PER_HOUR_SATANG, MIN_PRICE_PER_HOUR_SATANG } from '@/constants/teacherProfile';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { formatAmountInput, parseValidAmountSatang } from '@/utils/amounts';
import { isPriceInRange } from '@/utils/teacherForm';

import type { ItemSheetProps } from './EditableList';
import { EditorActions } from './EditorActions';

interface SubjectChoicesProps {
  excludedSubjects: Subject[];
  onSelect: (subject: Subject) => void;
}

function SubjectChoices({ excludedSubjects, onSelect }: SubjectChoicesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row role="radiogroup" gap="sm" isWrapping>
      {SUBJECTS.filter((subject) => !excludedSubjects.includes(subject)).map((subject) => (
        <Chip
          key={subject}
          role="radio"
          label={t(`common.subjects.${subject}`)}
          leading={<Artwork name={SUBJECT_ARTWORK[subject]} size={22} />}
          isSelected={false}
          onPress={() => onSelect(subject)}
        />
      ))}
    </Row>
  );
}

/** Asks for the subject, unless the item has one, and then for its price. */
export function SubjectPriceSheet({
  item,
  items,
  onSave,
  onRemove,
  onClose,
}: ItemSheetProps<SubjectPrice>): ReactElement {
  const { t } = useTranslation();
  const { formatBaht } = useFormatters();
  const [subject, setSubject] = useState(item?.subject);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { price: item ? formatAmountInput(item.pricePerHourSatang) : '' },
  });

  if (!subject) {
    return (
      <Sheet title={t('application.subjects.add')} onClose={onClose}>
        <SubjectChoices
          excludedSubjects={items.map((entry) => entry.subject)}
          onSelect={setSubject}
        />
      </Sheet>
    );
  }

  function validatePrice(priceSatang: number): string | true {
    const min = formatBaht(MIN_PRICE_PER_HOUR_SATANG);
    const max = formatBaht(MAX_PRICE_PER_HOUR_SATANG);
    return isPriceInRange(priceSatang) || t('application.subjects.priceOutOfRange', { min, max });
  }

  const savePrice = handleSubmit(({ price }) =>
    onSave({ subject, pricePerHourSatang: parseValidAmountSatang(price) }),
  );

  return (
    <Sheet
      title={t(`common.subjects.${subject}`)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<EditorActions isNew={!item} onRemove={onRemove} onDone={savePrice} />}
    >
      <AmountField
        control={control}
        name="price"
        label={t('application.subjects.price')}
        hint={t('application.subjects.priceHint')}
        validateAmount={validatePrice}
        autoFocus={!item}
        onSubmitEditing={savePrice}
      />
    </Sheet>
  );
}
