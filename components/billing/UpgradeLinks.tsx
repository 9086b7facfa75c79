import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useOpenLegalPage } from '@/hooks/account/useOpenLegalPage';
import { useRequireSignIn } from '@/hooks/account/useRequireSignIn';

import { useRestoreAction } from './useRestoreAction';

/** The links that the stores require beside a subscription offer. */
export function UpgradeLinks() {
  const openLegalPage = useOpenLegalPage();
  const requireSignIn = useRequireSignIn();
  const { restorePurchases, isRestoring } = useRestoreAction();

  return (
    <Row justify="center" gap="md" isWrapping>
      <Button
        label="Restore purchase"
        variant="text"
        size="small"
        isLoading={isRestoring}
        onPress={() => requireSignIn(restorePurchases)}
      />
      <Button label="Terms" variant="text" size="small" onPress={() => openLegalPage('terms')} />
      <Button label="Privacy" variant="text" size="small" onPress={() => openLegalPage('privacy')} />
    </Row>
  );
}
