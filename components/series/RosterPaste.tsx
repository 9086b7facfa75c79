import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { DiscardChangesSheet } from '@/components/forms/DiscardChangesSheet';
import { SaveFooter } from '@/components/tournaments/form/SaveFooter';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { formatCount } from '@/domain/numbers';
import { useExitRoute } from '@/hooks/tournaments/useExitRoute';
import { useAddRosterTeams, usePreviewRoster } from '@/hooks/tournaments/useRoster';
import { ApiError, getErrorMessage } from '@/services/api/ApiError';
import type { RosterPreview, Series } from '@/services/api/schema';

/** Adds teams from typed or pasted text, after a preview of how it was read. */
export function RosterPaste({ series }: { series: Series }) {
  const [text, setText] = useState('');
  const preview = usePreviewRoster(series.id);
  const addition = useAddRosterTeams(series.id);
  useExitRoute(addition.isSuccess ? `/series/${series.id}` : undefined);

  const isEmpty = text.trim() === '';
  const fieldError = preview.error instanceof ApiError ? preview.error.fieldErrors[0]?.message : undefined;
  const showPreview = () => {
    Keyboard.dismiss();
    preview.mutate(text);
  };

  return (
    <>
      {preview.data ? (
        <RosterPreviewList preview={preview.data} addition={addition} onEdit={preview.reset} />
      ) : (
        <Screen
          header={<StackHeader title="Add teams" subtitle={series.name} />}
          footer={
            <Button
              label="Preview"
              isDisabled={isEmpty}
              isLoading={preview.isPending}
              onPress={showPreview}
            />
          }
        >
          <TextField
            label="Team names"
            hint="One team a line, or paste columns from a spreadsheet. You’ll see a preview before anything is added."
            placeholder={'Reel Deal\nGrass Rats\nDawn Patrol'}
            multiline
            autoCorrect={false}
            autoCapitalize="words"
            value={text}
            error={preview.error ? (fieldError ?? getErrorMessage(preview.error)) : undefined}
            onChangeText={setText}
            style={styles.text}
          />
        </Screen>
      )}
      <DiscardChangesSheet hasChanges={!isEmpty && !addition.isSuccess} />
    </>
  );
}

interface RosterPreviewListProps {
  preview: RosterPreview;
  addition: ReturnType<typeof useAddRosterTeams>;
  onEdit: () => void;
}

function RosterPreviewList({ preview: { teams, skippedLines }, addition, onEdit }: RosterPreviewListProps) {
  const newNames = teams.filter(({ isOnRoster }) => !isOnRoster).map(({ name }) => name);
  const countText = formatCount(newNames.length, 'team');

  return (
    <ListScreen
      gap="none"
      header={<StackHeader title="Check the list" subtitle={`${countText} to add`} onBack={onEdit} />}
      footer={
        newNames.length > 0 ? (
          <SaveFooter
            label={`Add ${countText}`}
            mutation={addition}
            onPress={() => addition.mutate(newNames, { onSuccess: () => showToast(`Added ${countText}`) })}
          />
        ) : (
          <Button label="Edit the text" variant="secondary" onPress={onEdit} />
        )
      }
      listHeader={
        <>
          {skippedLines.length > 0 && (
            <Card title={`${formatCount(skippedLines.length, 'line')} skipped`} outlineColor="warning">
              {skippedLines.map(({ lineNumber, text, reason }) => (
                <Text key={lineNumber} variant="secondary" numberOfLines={2}>
                  Line {lineNumber} · {reason}: {text}
                </Text>
              ))}
            </Card>
          )}
          <SectionHeader
            title={`${formatCount(teams.length, 'team')} found`}
            action={{ label: 'Edit text', onPress: onEdit }}
          />
        </>
      }
      data={teams}
      keyExtractor={({ name }) => name}
      renderItem={({ item: { name, isOnRoster }, index }) => (
        <ListGroupItem index={index} count={teams.length}>
          <ListRow
            title={name}
            trailing={isOnRoster ? <Badge label="On the roster" /> : <Badge label="New" color="primary" />}
          />
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ text: { height: 220 } });
