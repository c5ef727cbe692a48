import { useState } from 'react';

interface SheetSubject<Subject> {
  /** The item that the sheet was last opened for. It stays set while the sheet slides out. */
  subject: Subject | undefined;
  openSheet: (subject: Subject) => void;
  sheetProps: { visible: boolean; onClose: () => void };
}

/** Holds the state of one sheet that serves all the rows of a list. */
export function useSheetSubject<Subject>(): SheetSubject<Subject> {
  const [state, setState] = useState<{ subject?: Subject; visible: boolean }>({ visible: false });
  return {
    subject: state.subject,
    openSheet: (subject) => setState({ subject, visible: true }),
    sheetProps: {
      visible: state.visible,
      onClose: () => setState(({ subject }) => ({ subject, visible: false })),
    },
  };
}
