import {useState, type ReactElement} from 'react';

import {ActionButton} from 'components/ActionButton';
import {ChipGroup} from 'components/ChipGroup';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {DeleteEventDialog} from 'components/DeleteEventDialog';
import {FieldError} from 'components/FieldError';
import {IconButton} from 'components/IconButton';
import {FileTextIcon, TrashIcon} from 'components/icons';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {SettingRow} from 'components/SettingRow';
import {Stepper} from 'components/Stepper';
import {Text} from 'components/Text';
import {useMatchSelector} from 'data/redux/hooks';
import {useTranslation} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import {SIDES, type MatchEvent} from 'rules/types';
import type {SceneProps} from 'scenes/routes';

import {NumberField} from './number-field';
import {useEventEditorViewModel} from './useEventEditorViewModel';

export function EventEditorScene({
  route,
}: SceneProps<'EventEditor'>): ReactElement {
  const {event} = route.params;
  const {t} = useTranslation();
  const teams = useMatchSelector(match => match.teams);
  const currentPeriod = useMatchSelector(match => match.period);
  const editor = useEventEditorViewModel(event);
  const [eventToDelete, setEventToDelete] = useState<MatchEvent | null>(null);
  const {draft, availableTypes, updateDraft} = editor;
  const fieldProps = {draft, onChange: updateDraft};
  const hasPlayer = draft.type !== 'goal' && draft.type !== 'teamTimeout';

  return (
    <Screen
      testID="event-editor"
      title={t(event ? 'event.editTitle' : 'event.addTitle')}
      headerAccessory={
        event && (
          <IconButton
            testID="delete-event-button"
            icon={TrashIcon}
            label={t('common.delete')}
            onPress={() => setEventToDelete(event)}
          />
        )
      }>
      <ScrollArea
        footer={
          <ActionButton
            testID="save-event-button"
            variant="accent"
            label={t('common.save')}
            disabled={!editor.canSave}
            onPress={editor.saveDraft}
            isFooter
            isSingleShot
          />
        }>
        <Panel title={t('event.type')}>
          <ChipGroup
            label={t('event.type')}
            options={availableTypes.map(type => ({
              value: type,
              label: t(`event.${type}`),
              testID: `event-type-${type}`,
            }))}
            selectedValue={draft.type}
            onSelect={type => updateDraft({type})}
          />
          {draft.type === 'disqualification' && (
            <SettingRow
              testID="event-blue-card"
              icon={FileTextIcon}
              title={t('event.blueCard')}
              description={t('event.blueCardDescription')}
              isOn={draft.hasWrittenReport}
              onPress={() =>
                updateDraft({hasWrittenReport: !draft.hasWrittenReport})
              }
            />
          )}
        </Panel>
        <Panel title={t('event.team')}>
          <ChipGroup
            label={t('event.team')}
            options={SIDES.map(side => ({
              value: side,
              label: getTeamName(t, teams[side]),
              testID: `event-side-${side}`,
            }))}
            selectedValue={draft.side}
            onSelect={side => updateDraft({side})}
          />
          {hasPlayer && (
            <>
              <NumberField
                testID="event-player"
                name="playerText"
                label={t('event.number')}
                {...fieldProps}
              />
              <Text variant="caption">{t('event.benchNumber')}</Text>
            </>
          )}
        </Panel>
        <Panel title={t('event.time')}>
          <Stepper
            testID="event-period"
            label={t('format.period')}
            value={draft.period}
            range={{min: 1, max: currentPeriod}}
            onChange={editor.changePeriod}>
            <Text variant="numeral" size={20}>
              {t('period.short', {period: draft.period})}
            </Text>
          </Stepper>
          <NumberField
            testID="event-minute"
            name="minuteText"
            label={t('event.minute')}
            {...fieldProps}
          />
          <NumberField
            testID="event-second"
            name="secondText"
            label={t('event.second')}
            {...fieldProps}
          />
          {editor.timeError !== null && (
            <FieldError message={editor.timeError} />
          )}
        </Panel>
      </ScrollArea>
      <DeleteEventDialog
        event={eventToDelete}
        onClose={() => setEventToDelete(null)}
        onDeleted={editor.closeEditor}
      />
      <ConfirmDialog
        isVisible={editor.isDiscardDialogOpen}
        title={t('event.discardTitle')}
        message={t('event.discardMessage')}
        confirmLabel={t('event.discard')}
        onConfirm={editor.closeEditor}
        onClose={editor.closeDiscardDialog}
      />
    </Screen>
  );
}
