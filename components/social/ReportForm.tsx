import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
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

interface ReportFormProps {
  anglerId: string;
  catchId?: string;
  onSent: () => void;
}

export function ReportForm({ anglerId, catchId, onSent }: ReportFormProps) {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [details, setDetails] = useState('');
  const createReport = useCreateReport();

  const handleSent = () => {
    onSent();
    showToast('Report sent. Thank you.', 'success');
  };
  const sendReport = () => {
    if (reason) createReport.mutate({ anglerId, catchId, reason, details }, { onSuccess: handleSent });
  };

  return (
    <>
      <Text color="textSecondary">What is wrong with it?</Text>
      <Row isWrapping>
        {REASONS.map(({ value, label }) => (
          <Chip key={value} label={label} isSelected={reason === value} onPress={() => setReason(value)} />
        ))}
      </Row>
      <TextField
        label="Details (optional)"
        multiline
        maxLength={MAX_DETAILS_LENGTH}
        value={details}
        onChangeText={setDetails}
      />
      {createReport.error && <Banner color="danger" message={getErrorMessage(createReport.error)} />}
      <Button
        label="Send report"
        isDisabled={!reason}
        isLoading={createReport.isPending}
        onPress={sendReport}
      />
    </>
  );
}
