import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { DraftPhotos } from '@/hooks/tripLogger/useDraftPhotos';
import { createCatchForm } from '@/services/tripLogger/tripForm';
import { TRIP_LIMITS, type TripForm } from '@/services/tripLogger/tripFormSchema';

import { CatchEditor } from './CatchEditor';
import { CatchSummary } from './CatchSummary';

interface CatchesStepProps {
  photos: DraftPhotos;
  scrollRef: RefObject<ScrollView | null>;
}

// Leaves the previous catch in view above the editor.
const SCROLL_MARGIN = 96;
// Every mounted row follows the form, so 500 of them would slow each keystroke.
const PAGE_SIZE = 25;

/** The catches as rows, of which one is open for editing. */
export function CatchesStep({ photos, scrollRef }: CatchesStepProps) {
  const { control, getValues, trigger } = useFormContext<TripForm>();
  const { fields, append, remove } = useFieldArray({ control, name: 'catches' });
  const { errors } = useFormState({ control, name: 'catches' });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  // An invalid catch opens, and stays open once it is corrected.
  const invalidIndex = fields.findIndex((_field, index) => errors.catches?.[index]);
  if (invalidIndex >= 0 && !errors.catches?.[openIndex ?? -1]) setOpenIndex(invalidIndex);

  const addCatch = async () => {
    if (!(await trigger('catches'))) return;
    setVisibleCount(visibleCount + 1);
    append(createCatchForm(getValues(), Date.now()), { shouldFocus: false });
    setOpenIndex(fields.length);
  };

  const removeCatch = (index: number) => {
    photos.discardPhoto(getValues(`catches.${index}.photo`));
    remove(index);
    setOpenIndex(null);
  };

  if (fields.length === 0) {
    return (
      <EmptyState
        icon="fish"
        title="What did you catch?"
        message="No fish? Save the trip anyway. Slow days sharpen your insights too."
        action={{ label: 'Add a catch', icon: 'plus', onPress: () => void addCatch() }}
      />
    );
  }

  const hiddenCount = fields.length - visibleCount;
  return (
    <>
      {hiddenCount > 0 && (
        <Button
          label="Show earlier catches"
          variant="secondary"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {fields.map(({ id }, index) =>
        index === openIndex ? (
          <ScrollTarget key={id} scrollRef={scrollRef}>
            <CatchEditor index={index} photos={photos} onRemove={() => removeCatch(index)} />
          </ScrollTarget>
        ) : (
          index >= hiddenCount && <CatchSummary key={id} index={index} onPress={() => setOpenIndex(index)} />
        ),
      )}
      {fields.length < TRIP_LIMITS.catchCount ? (
        <Button label="Add another catch" icon="plus" variant="dashed" onPress={() => void addCatch()} />
      ) : (
        <Text variant="secondary" align="center">
          A trip holds up to {TRIP_LIMITS.catchCount} catches.
        </Text>
      )}
    </>
  );
}

/** Scrolls to its children when they first appear. It must be a direct child of the scroll view. */
function ScrollTarget({
  scrollRef,
  children,
}: Pick<CatchesStepProps, 'scrollRef'> & { children: ReactNode }) {
  const hasScrolled = useRef(false);
  const scrollIntoView = ({ nativeEvent }: LayoutChangeEvent) => {
    if (!hasScrolled.current)
      scrollRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - SCROLL_MARGIN) });
    hasScrolled.current = true;
  };
  return <View onLayout={scrollIntoView}>{children}</View>;
}
