import type { PropsWithChildren } from 'react';
import type { IconName } from '../../components/Icon';
import { SummaryCard, SummaryHeader } from '../../components/SummaryCard';

interface IntroCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Says what the form below it is for. */
export function IntroCard({ icon, title, message, children }: IntroCardProps) {
  return (
    <SummaryCard tone="brand" watermark="waves" className="mb-1.5 gap-3.5 p-4">
      <SummaryHeader icon={icon} title={title} subtitle={message} />
      {children}
    </SummaryCard>
  );
}

export function CodeSentCard({ email, children }: PropsWithChildren<{ email: string }>) {
  return (
    <IntroCard
      icon="email-open-outline"
      title="Check your email"
      message={`We sent a code to ${email}`}
    >
      {children}
    </IntroCard>
  );
}
