import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { showToast } from '@/components/ui/Toast';
import { useCreateReport } from '@/hooks/social/useModeration';
import { getErrorMessage } from '@/services/api/ApiError';
import type { ReportReason } from '@/services/api/schema';

const MAX_DETAILS_LENGTH = 500;

const REASONS: { value: ReportReason; label: string }[] = [
  { value: 'spam', label: 'Spam' },
  { value: 'offensive', label: 'Offensive' },
  { value: 'harassment', label: 'Harassment' },
  { value: 'other', label: 'Something else' },
];

const reportSchema = z.object({
  reason: z.enum(
    REASONS.map(({ value }) => value),
    'Choose a reason.',
  ),
  details: z.string(),
});

interface ReportFormProps {
  anglerId: string;
  catchId?: string;
  onSent: () => void;
}

export function ReportForm({ anglerId, catchId, onSent }: ReportFormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { details: '' },
  });
  const { field: reason, fieldState } = useController({ control, name: 'reason' });
  const createReport = useCreateReport();

  const handleSent = () => {
    onSent();
    showToast('Report sent. Thank you.', 'success');
  };
  const submit = handleSubmit((values) =>
    createReport.mutate({ anglerId, catchId, ...values }, { onSuccess: handleSent }),
  );

  return (
    <>
      <Field label="What is wrong with it?" error={fieldState.error?.message}>
        <Row isWrapping>
          {REASONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={reason.value === value}
              onPress={() => reason.onChange(value)}
            />
          ))}
        </Row>
      </Field>
      <FormTextField
        control={control}
        name="details"
        label="Details (optional)"
        multiline
        maxLength={MAX_DETAILS_LENGTH}
      />
      {createReport.error && <Banner color="danger" message={getErrorMessage(createReport.error)} />}
      <Button label="Send report" isLoading={createReport.isPending} onPress={() => void submit()} />
    </>
  );
}
