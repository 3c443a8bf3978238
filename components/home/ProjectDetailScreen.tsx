import Check from 'lucide-react-native/icons/check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppSelector} from '../../store/hooks';
import {selectRecordCountByProject} from '../../store/logbook-selectors';
import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {Banner} from '../generic/Banner';
import {ButtonRow} from '../generic/ButtonRow';
import {Column} from '../generic/Column';
import {IconText} from '../generic/IconText';
import {ProjectTile} from '../generic/ProjectTile';
import {Row} from '../generic/Row';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {Section} from '../generic/Section';
import type {ScreenProps} from '../navigation/routes';
import {useStartRecord} from '../onboarding/use-start-record';
import {ProjectPicture} from './ProjectPicture';

export function ProjectDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProjectDetail'>): ReactElement {
  const {projectId} = route.params;
  const {t} = useTranslation();
  const startRecord = useStartRecord();
  const recordCount =
    useAppSelector(selectRecordCountByProject)[projectId] ?? 0;
  const {name, description, checklist, advice} = t(`projects.${projectId}`, {
    returnObjects: true,
  });
  const identifyButton = {
    label: t('common.tabs.identify'),
    onPress: () => navigation.popTo('Tabs', {screen: 'Identify'}),
  };
  return (
    <Screen
      layout="edgeToEdge"
      footer={
        <ButtonRow
          secondary={projectId === 'eggcase' ? identifyButton : undefined}
          primary={{
            icon: Plus,
            label: t('projects.record'),
            onPress: () => startRecord({projectId}),
          }}
        />
      }>
      <ProjectPicture projectId={projectId} />
      <Column gap="lg" style={styles.content}>
        <Row gap="md" isWrapping>
          <ProjectTile projectId={projectId} />
          <ScreenTitle title={name} />
        </Row>
        <AppText>{description}</AppText>
        <Banner
          tone={projectId}
          icon={NotebookText}
          message={
            recordCount > 0
              ? t('projects.recordCount', {count: recordCount})
              : t('projects.noRecords')
          }
        />
        <Section title={t('projects.whatToRecord')}>
          <Column gap="md">
            {checklist.map(text => (
              <IconText key={text} icon={Check} text={text} />
            ))}
          </Column>
        </Section>
        <Section title={t('projects.safety')}>
          <Column gap="md">
            {advice.map(text => (
              <IconText key={text} icon={LifeBuoy} tone="warning" text={text} />
            ))}
          </Column>
        </Section>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.gutter, paddingTop: spacing.sm},
});
