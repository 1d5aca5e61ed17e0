import { FlashList } from '@shopify/flash-list';
import { space } from '@stickleaf/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { LeafMark } from '../../shared/controls/leaf-mark';
import { SubScreen, useScrollPadding } from '../../shared/layout/sub-screen';
import { NAME_AND_VERSION } from './app-version';
import { works } from './licences.generated.json';
import { GroupSlice, GroupTitle } from './settings-group';
import { LinkRow } from './settings-row';

function renderWork({ item }: { item: (typeof works)[number] }): ReactElement {
  const { group, name, licence } = item;
  const siblings = works.filter((work) => work.group === group);
  const index = siblings.indexOf(item);
  return (
    <>
      {index === 0 && <GroupTitle>{group}</GroupTitle>}
      <GroupSlice index={index} count={siblings.length}>
        <LinkRow
          label={name}
          hint={licence}
          href={{ pathname: '/settings/licence', params: { of: name } }}
        />
      </GroupSlice>
    </>
  );
}

function Introduction(): ReactNode {
  return (
    <View style={styles.introduction}>
      <LeafMark size={72} />
      <View style={styles.words}>
        <AppText variant="heading">{NAME_AND_VERSION}</AppText>
        <AppText color="quiet">A diary that stays on your phone, made with the work below.</AppText>
      </View>
    </View>
  );
}

export function AboutScreen(): ReactNode {
  return (
    <SubScreen title="About" parent="/settings">
      <FlashList
        data={works}
        keyExtractor={({ name }) => name}
        renderItem={renderWork}
        ListHeaderComponent={Introduction}
        contentContainerStyle={useScrollPadding()}
      />
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.md },
  words: { flex: 1 },
});
