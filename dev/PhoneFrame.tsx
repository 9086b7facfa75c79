import { type CSSProperties, type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';

const MAX_UNFRAMED_WIDTH = 600;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/**
 * Shows the app at phone size in a wide browser window. The iframe gives sheets, modals and
 * `useWindowDimensions` the phone's viewport too.
 */
export function PhoneFrame({ children }: { children: ReactNode }) {
  const [isFramed] = useState(() => Platform.OS === 'web' && window.innerWidth > MAX_UNFRAMED_WIDTH);
  if (!isFramed) return children;

  return (
    <div style={styles.page}>
      <div style={styles.phone}>
        <div style={styles.camera} />
        <iframe title="Weighpoint" src={window.location.href} style={styles.screen} />
        <div style={styles.homeIndicator} />
      </div>
    </div>
  );
}

const styles = {
  page: { flex: 1, display: 'grid', placeItems: 'center', background: '#01060C' },
  phone: {
    position: 'relative',
    width: 390,
    height: `min(844px, 100vh - 40px)`,
    boxSizing: 'border-box',
    paddingTop: SAFE_AREA_INSETS.top,
    paddingBottom: SAFE_AREA_INSETS.bottom,
    borderRadius: 48,
    outline: '8px solid #1B2735',
    background: colors.background,
  },
  screen: { width: '100%', height: '100%', border: 0 },
  camera: {
    position: 'absolute',
    top: 11,
    left: 140,
    width: 110,
    height: 28,
    borderRadius: 14,
    background: '#000',
  },
  homeIndicator: {
    position: 'absolute',
    bottom: 9,
    left: 128,
    width: 134,
    height: 5,
    borderRadius: 3,
    background: colors.textMuted,
  },
} satisfies Record<string, CSSProperties>;
