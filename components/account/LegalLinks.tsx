import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useOpenLegalPage } from '@/hooks/account/useOpenLegalPage';

export function LegalLinks() {
  const openLegalPage = useOpenLegalPage();
  return (
    <Row gap="lg" justify="center" isWrapping>
      <Button label="Terms" variant="text" size="small" onPress={() => openLegalPage('terms')} />
      <Button label="Privacy" variant="text" size="small" onPress={() => openLegalPage('privacy')} />
    </Row>
  );
}
