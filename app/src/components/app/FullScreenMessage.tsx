import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../ui/EmptyState';

export function FullScreenMessage(props: {
  title: string;
  body: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow justify-center p-4">
      <EmptyState icon="cloud-drizzle" {...props} />
    </ScrollView>
  );
}
