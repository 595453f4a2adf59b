import type { FC } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Card } from '../../../../components/ui/Card';
import { IconCircle } from '../../../../components/ui/IconCircle';
import { Pill } from '../../../../components/ui/Pill';
import { CATEGORY_APPEARANCE } from '../../../../theme/domainAppearance';
import { layout } from '../../../../theme/layout';
import type { Domain } from '../../../../types/domain';

interface Props {
  domain: Domain;
}

export const CategoryCard: FC<Props> = ({ domain }) => (
  <Card title="Category and tags">
    <View style={layout.row}>
      <IconCircle {...CATEGORY_APPEARANCE[domain.category]} />
      <AppText variant="bodyStrong">{domain.category}</AppText>
    </View>
    {domain.tags.length > 0 && (
      <View style={layout.chipRow}>
        {domain.tags.map(tag => (
          <Pill key={tag} text={tag} />
        ))}
      </View>
    )}
  </Card>
);
