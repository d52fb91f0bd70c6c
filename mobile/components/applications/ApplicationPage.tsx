import type { Application } from '@nahstelle/contract';
import type { ComponentType, ReactNode } from 'react';
import { TwoColumns } from '@/components/ui/Layout';
import { Loading, StaleNotice, type Source } from '@/components/ui/States';

type Part = ComponentType<{ application: Application }>;

interface ApplicationPageProps {
  source: Source<Application>;
  heading: ReactNode;
  /** The status card. It and the heading show at once; the two parts follow when the application has loaded. */
  children: ReactNode;
  Main: Part;
  Side: Part;
}

export function ApplicationPage({ source, heading, children, Main, Side }: ApplicationPageProps): ReactNode {
  const application = source.data;
  const main = (
    <>
      {children}
      {application ? <Main application={application} /> : <Loading of={source} cards={2} />}
    </>
  );
  return (
    <>
      <StaleNotice of={source} />
      {heading}
      <TwoColumns main={main} side={application && <Side application={application} />} />
    </>
  );
}
