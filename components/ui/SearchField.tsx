import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<TextFieldProps, 'label' | 'icon' | 'suffix'> {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_SEARCH_LENGTH = 100;

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      role="searchbox"
      aria-label={props.placeholder}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      suffix={
        props.value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label="Clear search"
              variant="plain"
              color="textMuted"
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
