import Checkbox from 'expo-checkbox';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Inert } from '../../components/Inert';
import { Tap } from '../../components/Tap';
import { LARGE_TEXT, useTextScale } from '../../components/TextScale';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { colors } from '../../constants/colors';
import { withTicks } from '../../gifts/entry/draft';
import { giftText } from '../../gifts/entry/gifts';
import type { Roster } from '../../gifts/entry/roster';
import type { Named } from '../../gifts/nameSearch';
import { useActions, useStrings } from '../../hooks/store';
import { joinParts } from '../../utils/text';
import { useDraft } from './useDraft';

interface Props {
  person: Named;
  roster: Roster;
  onEdit(person: Named): void;
  /** Given to a search's only match: ticking it also ends the search. */
  onFound?(person: Named): void;
}

function PersonRowView({ person, roster, onEdit, onFound }: Props): ReactElement {
  const { entry: text, people } = useStrings();
  const { entry } = useActions();
  const { id, name } = person;
  const { ticked, own, mode } = useDraft(draft => ({
    ticked: draft.ticked.has(id),
    own: draft.own.get(id),
    mode: draft.mode,
  }));
  const box = useTextScale() < LARGE_TEXT ? tw`h-5.5 w-5.5` : tw`h-8 w-8`;
  const stored = roster.stored.get(id);
  const lastYear = roster.lastYear.get(id);
  const thisYear = roster.thisYear.get(id);
  const locked = roster.isLocked(id);

  const standing = stored ? stored.archived && people.archived : text.isNew;
  const history = thisYear
    ? text.thisYear(giftText(thisYear) || text.noItem)
    : lastYear && text.lastYear(giftText(lastYear) || text.noItem);
  const hasNothingToCopy = mode === 'perPerson' && !lastYear;
  const ownText = ticked && (own || hasNothingToCopy) ? giftText(own ?? {}) || text.noItem : null;

  return (
    <View style={tw`flex-row border-b border-divider ${ticked ? 'bg-ticked' : 'bg-white'}`}>
      <Tap
        role="checkbox"
        aria-checked={ticked}
        aria-label={joinParts(
          [name, standing, thisYear && text.alreadyGiven, ownText, history],
          ', ',
        )}
        disabled={locked}
        onPress={() =>
          onFound && !ticked
            ? onFound(person)
            : entry.edit(draft => withTicks(draft, [id], !draft.ticked.has(id)))
        }
        style={tw`min-h-13 flex-1 flex-row items-center gap-4 py-2 pl-4 pr-1`}
      >
        <Inert>
          <Checkbox
            value={ticked}
            disabled={locked}
            color={ticked ? colors.navy : colors.muted}
            style={box}
          />
        </Inert>
        <View style={tw`flex-1`}>
          <View style={tw`flex-row flex-wrap items-center gap-x-1.5`}>
            <Txt bold style={tw`shrink`}>
              {name}
            </Txt>
            {standing && <Badge tone={stored ? 'quiet' : 'info'} label={standing} />}
            {thisYear && <Badge tone="done" label={text.alreadyGiven} />}
          </View>
          {ownText !== null && (
            <Txt size="small" color="muted">
              <Txt size="small" bold color="navy">
                {ownText}
              </Txt>
              {text.forThisPerson}
            </Txt>
          )}
          {history !== undefined && (
            <Txt size="small" color="muted">
              {history}
            </Txt>
          )}
        </View>
      </Tap>
      {(ticked || !stored) && (
        <IconButton
          icon="pencil-outline"
          label={text.edit(name)}
          onPress={() => onEdit(person)}
          style={tw`w-14`}
        />
      )}
    </View>
  );
}

export const PersonRow = memo(PersonRowView);
