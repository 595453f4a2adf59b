import type { FC } from 'react';
import { version } from '../../../../package.json';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { RowContent } from '../../../components/ui/RowContent';
import { RowGroup } from '../../../components/ui/RowGroup';

export const AboutSection: FC = () => (
  <Card title="About Dotkeep">
    <RowGroup>
      <RowContent
        icon="lock-closed"
        title="All data stays on this device"
        subtitle="There is no account, server, tracking or cloud backup. A website check goes straight to that domain and follows its redirects."
      />
      <RowContent icon="information" accent="neutral" title="Version">
        <AppText color="textSecondary">{version}</AppText>
      </RowContent>
    </RowGroup>
  </Card>
);
