import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useScrollContentStyle } from './contentInset';
import { QueryBoundary, type QueryBoundaryProps } from '../feedback/QueryBoundary';

/** Like the list that they replace, its loading and error states scroll clear of the tab bar. */
export function ListQueryBoundary<Data>(props: QueryBoundaryProps<Data>): ReactNode {
  const contentStyle = useScrollContentStyle();
  const boundary = <QueryBoundary {...props} />;
  if (props.query.data !== undefined) {
    return boundary;
  }
  return <ScrollView contentContainerStyle={contentStyle}>{boundary}</ScrollView>;
}
