import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { FormScrollView, ListGroup, ListItem, RadioRow, Section } from '../../components';
import { searchModes } from '../../core';
import type { KnowledgeOverview } from '../../knowledge';
import { DestinationNote } from './DestinationNote';
import { IndexBanner } from './IndexBanner';
import { SettingSlider } from './SettingSlider';
import { TemplateRow } from './TemplateRow';
import { useSaveSettings } from './useSaveSettings';

interface SettingsTabProps {
  overview: KnowledgeOverview;
  onChooseModel: () => void;
  onOpenSearch: () => void;
}

export function SettingsTab({ overview, onChooseModel, onOpenSearch }: SettingsTabProps) {
  const { knowledgeBase, embedModel, status } = overview;
  const { t } = useTranslation(['knowledge', 'common']);
  const saveSettings = useSaveSettings(knowledgeBase.folderId);
  const usesEmbeddings = knowledgeBase.searchMode !== 'keyword';

  return (
    <FormScrollView>
      <IndexBanner overview={overview} onChooseModel={onChooseModel} />
      <Section title={t('settings.indexing')}>
        <ListGroup>
          {usesEmbeddings && (
            <ListItem
              title={t('settings.embeddingModel')}
              value={embedModel?.displayName ?? t('common:notSet')}
              numberOfLines={2}
              chevron
              onPress={onChooseModel}
            />
          )}
          <SettingSlider
            knowledgeBase={knowledgeBase}
            name="chunkSize"
            step={50}
            detail={t('settings.characters')}
          />
          <SettingSlider knowledgeBase={knowledgeBase} name="overlapPct" step={1} suffix="%" />
        </ListGroup>
        <DestinationNote overview={overview} />
      </Section>
      <Section title={t('settings.searchMode')}>
        <ListGroup>
          {searchModes.map(searchMode => (
            <RadioRow
              key={searchMode}
              title={t(`settings.modes.${searchMode}.title`)}
              subtitle={t(`settings.modes.${searchMode}.description`)}
              numberOfLines={2}
              selected={searchMode === knowledgeBase.searchMode}
              onPress={() => saveSettings({ searchMode })}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('settings.retrieval')}>
        <ListGroup>
          <SettingSlider
            knowledgeBase={knowledgeBase}
            name="topK"
            step={1}
            detail={t('settings.topKDetail')}
          />
          {usesEmbeddings && (
            <SettingSlider
              knowledgeBase={knowledgeBase}
              name="minScore"
              step={0.01}
              fractionDigits={2}
            />
          )}
          <TemplateRow
            template={knowledgeBase.template}
            onChange={template => saveSettings({ template })}
          />
        </ListGroup>
        <ListGroup>
          <ListItem
            icon={Search}
            title={t('search.title')}
            subtitle={t('search.description')}
            numberOfLines={2}
            chevron
            disabled={status.availability !== 'available'}
            onPress={onOpenSearch}
          />
        </ListGroup>
      </Section>
    </FormScrollView>
  );
}
