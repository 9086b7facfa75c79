import { useState } from 'react';

import { ExportLogbookButton } from '@/components/logbook/ExportLogbookButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSession } from '@/hooks/account/useSession';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const { proStatus } = useSession();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SectionHeader title="Account" />
      {proStatus !== 'none' && <ExportLogbookButton />}
      <ListGroup>
        <ListRow
          title="Sign out"
          leading={<IconTile icon="logout" color="textSecondary" />}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          title="Delete account"
          titleColor="danger"
          leading={<IconTile icon="trash-can-outline" color="danger" />}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
