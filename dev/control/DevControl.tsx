import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';

import { BillingControls } from './BillingControls';
import { LastMailControls } from './LastMailControls';
import { ProviderFaultControls } from './ProviderFaultControls';
import { TestLoginControls } from './TestLoginControls';

const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

/** Adds a strip below the app, so that it covers nothing, which opens the controls of the fakes. */
export function DevControl({ children }: { children: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <SafeAreaProvider>
      <View style={styles.app}>{children}</View>
      <SafeAreaView edges={['bottom']} style={styles.strip}>
        <Touchable onPress={() => setIsOpen(true)} style={styles.button}>
          <Text variant="caption" color="warning" align="center" allowFontScaling={false}>
            Sample data
          </Text>
        </Touchable>
      </SafeAreaView>
      <QueryClientProvider client={queryClient}>
        <Sheet
          isOpen={isOpen}
          isTall
          title="Sample data"
          subtitle="Nothing here is in the release app"
          onClose={close}
        >
          <TestLoginControls onSignedIn={close} />
          <LastMailControls onLinkOpened={close} />
          <ProviderFaultControls />
          <BillingControls />
        </Sheet>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  strip: { backgroundColor: colors.shadow },
  button: { height: 24, justifyContent: 'center' },
});
