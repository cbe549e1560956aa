import type { Citation, WebCitation } from '../../../core';
import { getLinkDestination } from '../../../markdown';

export interface WebSource extends WebCitation {
  citationNumber: number;
  siteName: string;
}

const domainPattern = /^[\w-]+(\.[\w-]+)+$/;

export function listWebSources(citations: readonly Citation[]): WebSource[] {
  return citations.flatMap((citation, index) =>
    citation.kind === 'web'
      ? { ...citation, citationNumber: index + 1, siteName: getSiteName(citation) }
      : []
  );
}

/** Gemini links to a redirect on its own host, and gives the site's domain as the title. */
function getSiteName({ title, url }: WebCitation): string {
  return domainPattern.test(title) ? title : (getLinkDestination(url)?.name ?? title);
}
