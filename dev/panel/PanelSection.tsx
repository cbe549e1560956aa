import type { ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function PanelSection({ title, hint, children }: PanelSectionProps) {
  return (
    <section aria-label={title}>
      <hgroup>
        <h2>{title}</h2>
        <p>{hint}</p>
      </hgroup>
      <div className="row-group">{children}</div>
    </section>
  );
}
