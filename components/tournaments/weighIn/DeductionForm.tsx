import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column, Row } from '@/components/ui/Layout';
import type { LocalEntrant } from '@/domain/tournament/entrantChanges';
import { deductionSchema } from '@/domain/tournament/entrantForm';
import type { Scoring } from '@/hooks/tournaments/useScoring';

interface DeductionFormProps {
  entrant: LocalEntrant;
  scoring: Scoring;
  onClose: () => void;
}

export function DeductionForm({ entrant, scoring, onClose }: DeductionFormProps) {
  const form = useForm({
    resolver: zodResolver(deductionSchema),
    defaultValues: { reason: '', weightLb: '' },
  });
  const submit = form.handleSubmit(async (deduction) => {
    const deductions = [...(entrant.slip?.deductions ?? []), deduction];
    if (await scoring.updateSlip(entrant, { deductions })) onClose();
  });

  return (
    <Column>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Short fish, late to the ramp"
        maxLength={60}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('weightLb')}
      />
      <FormTextField
        control={form.control}
        name="weightLb"
        label="Deduction"
        suffix="lb"
        inputMode="decimal"
        onSubmitEditing={() => void submit()}
      />
      <Row>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button
          isFlexible
          label="Save deduction"
          isLoading={form.formState.isSubmitting}
          onPress={() => void submit()}
        />
      </Row>
    </Column>
  );
}
