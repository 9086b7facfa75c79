import { useCallback, useState } from 'react';

/** The subject of a sheet. It outlives `isOpen`, so that the sheet keeps its content while it slides away. */
export function useSheetSelection<Value>() {
  const [state, setState] = useState<{ value?: Value; isOpen: boolean }>({ isOpen: false });
  const open = useCallback((value: Value) => setState({ value, isOpen: true }), []);
  const close = useCallback(() => setState((current) => ({ ...current, isOpen: false })), []);
  return { value: state.value, isOpen: state.isOpen, open, close };
}
