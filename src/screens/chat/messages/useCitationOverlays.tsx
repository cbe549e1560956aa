import { useState } from 'react';

import { LinkDialog } from '../../../components/markdown';
import type { Message } from '../../../core';
import { SourceSheet } from '../../knowledge/SourceSheet';

/** The caller renders `overlays`: the source sheet and the link dialog that a citation opens. */
export function useCitationOverlays({ citations, content }: Message) {
  const [sourceIndex, setSourceIndex] = useState<number | null>(null);
  const [linkUrl, setLinkUrl] = useState<string | null>(null);
  const documentCitations = citations.filter(citation => citation.kind === 'document');

  function openCitation(index: number) {
    const citation = citations[index];
    if (citation?.kind === 'web') setLinkUrl(citation.url);
    else setSourceIndex(index);
  }

  const overlays = (
    <>
      {documentCitations.length > 0 && (
        <SourceSheet
          citations={documentCitations}
          index={sourceIndex}
          replyText={content}
          onChangeIndex={setSourceIndex}
          onClose={() => setSourceIndex(null)}
        />
      )}
      <LinkDialog url={linkUrl} onClose={() => setLinkUrl(null)} />
    </>
  );
  return { documentCitations, openCitation, openLink: setLinkUrl, overlays };
}
