import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Icon, ListRow, type ListRowProps } from '../../components';

interface LinkRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  url: string;
}

/** A row that opens `url` outside the app. */
export function LinkRow({ url, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-in-new" color="textMuted" size={20} />}
      onPress={() => Linking.openURL(url)}
      {...rowProps}
    />
  );
}
