import { space } from '@stickleaf/tokens';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { SubScreen, useScrollPadding } from '../../shared/layout/sub-screen';
import { texts, works } from './licences.generated.json';

export function LicenceScreen(): ReactNode {
  const params = useLocalSearchParams();
  const padding = useScrollPadding();
  const work = works.find(({ name }) => name === params.of);
  if (!work) return <Redirect href="/settings/about" />;

  return (
    <SubScreen title="Licence" parent="/settings/about">
      <ScrollView tabIndex={0} contentContainerStyle={[padding, styles.paragraphs]}>
        <AppText role="heading" variant="heading">
          {work.name}
        </AppText>
        {texts[work.textIndex]?.split('\n').map((paragraph, index) => (
          <AppText key={index} variant="small" selectable>
            {paragraph}
          </AppText>
        ))}
      </ScrollView>
    </SubScreen>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: space.md, paddingTop: space.md } });
