import { useState, type ComponentProps } from 'react';

import { TextEditorSheet, TextPreviewRow, type OverlayProps } from '../../components';

/** A row that previews a long text, with the sheet that edits it. */
export function LongTextRow(
  props: Omit<ComponentProps<typeof TextEditorSheet>, keyof OverlayProps>
) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <TextPreviewRow
        label={props.title}
        value={props.value.replace(/\s+/g, ' ').trim()}
        mono={props.mono}
        onPress={() => setIsEditing(true)}
      />
      <TextEditorSheet {...props} visible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
