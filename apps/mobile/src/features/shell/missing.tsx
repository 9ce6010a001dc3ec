import { EmptyState } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';

export const Missing = () => (
  <Screen title="Not here" back="/">
    <EmptyState
      icon="alert"
      title="There is nothing at this address"
      text="It may have been deleted, here or on another device."
    />
  </Screen>
);
