import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

// The weather service wraps its text at a fixed column, and starts some paragraphs with "* WHAT...".
const PARAGRAPH_PATTERN = /^(?:\* ([A-Z ]+)\.{3})?(.*)$/;

function parseParagraphs(text: string) {
  return text
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => PARAGRAPH_PATTERN.exec(paragraph.replace(/\s+/g, ' ')) ?? []);
}

export function AlertDescription({ text }: { text: string }) {
  return parseParagraphs(text).map(([, heading, body], index) => (
    <Column key={index} gap="xs">
      {heading !== undefined && <Text variant="overline">{heading}</Text>}
      <Text>{body}</Text>
    </Column>
  ));
}
