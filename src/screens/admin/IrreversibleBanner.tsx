import { Banner } from '../../components/Banner';

export function IrreversibleBanner({ effect }: { effect: string }) {
  return (
    <Banner tone="warning" icon="alert-outline" title="This can't be undone" message={effect} />
  );
}
