import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { memo } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../core/i18n/catalogue';
import {
  Divider,
  radius,
  Row,
  Stack,
  Text,
  type Tone,
  TOUCH_TARGET,
  Touchable,
  useArrowKeys,
  useColors,
  useWide,
} from '../../../ui';
import { attemptStrings } from './strings';

export type QuestionState = 'notVisited' | 'unanswered' | 'answered' | 'marked' | 'answeredAndMarked';

/** The national test's five states. Shape and icon tell them apart as well as colour does. */
const LOOKS: Record<QuestionState, { tone: Tone; icon?: LucideIcon; round?: boolean; solid?: boolean }> = {
  notVisited: { tone: 'neutral' },
  unanswered: { tone: 'warning', icon: Minus },
  answered: { tone: 'success', icon: Check, solid: true },
  marked: { tone: 'brand', icon: Bookmark, round: true },
  answeredAndMarked: { tone: 'brand', icon: BookmarkCheck, round: true, solid: true },
};

export function stateOf({
  visited,
  answered,
  marked,
}: Record<'visited' | 'answered' | 'marked', boolean>): QuestionState {
  if (marked) return answered ? 'answeredAndMarked' : 'marked';
  if (answered) return 'answered';
  return visited ? 'unanswered' : 'notVisited';
}

export interface PaletteSection {
  title: string;
  /** The position of its first question in the whole paper. */
  first: number;
  states: QuestionState[];
}

function Token({ state, number }: { state: QuestionState; number: number }) {
  const { tones, surface } = useColors();
  const { tone, icon: Icon, round, solid } = LOOKS[state];
  const color = solid ? surface : tones[tone].ink;
  return (
    <View
      style={{
        minWidth: 40,
        minHeight: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: round ? radius.pill : 10,
        backgroundColor: tones[tone][solid ? 'ink' : 'wash'],
      }}
    >
      <Text variant="label" style={{ color }}>
        {number}
      </Text>
      {Icon && <Icon size={12} strokeWidth={3} color={color} />}
    </View>
  );
}

interface ItemProps {
  index: number;
  state: QuestionState;
  current: boolean;
  tabStop: boolean;
  arrowKeys: ReturnType<typeof useArrowKeys>;
  onPick: (index: number) => void;
}

// Memoised, so that moving on in a paper of 180 redraws two of these and not all.
const Item = memo(function Item({ index, state, current, tabStop, arrowKeys, onPick }: ItemProps) {
  const t = useStrings(attemptStrings);
  const { text } = useColors();
  return (
    <Touchable
      aria-label={t.paletteItem(index + 1, t.states[state])}
      aria-current={current}
      tabIndex={tabStop ? 0 : -1}
      {...arrowKeys(index)}
      onPress={() => onPick(index)}
      style={{
        minWidth: TOUCH_TARGET,
        padding: 2,
        borderRadius: radius.field,
        borderWidth: 2,
        borderColor: current ? text : 'transparent',
      }}
    >
      <Token state={state} number={index + 1} />
    </Touchable>
  );
});

/** How many questions are in each state, which is also the palette's legend. */
export function StateCounts({ states }: { states: QuestionState[] }) {
  const t = useStrings(attemptStrings);
  return (
    <Row wrap gap="xs">
      {(Object.keys(LOOKS) as QuestionState[]).map((state) => {
        const amount = states.filter((each) => each === state).length;
        return (
          <Row
            key={state}
            accessible
            role="group"
            aria-label={`${t.states[state]}: ${amount}`}
            gap="sm"
            style={{ minWidth: '40%', maxWidth: '100%' }}
          >
            <Token state={state} number={amount} />
            <Text variant="caption">{t.states[state]}</Text>
          </Row>
        );
      })}
    </Row>
  );
}

export function Palette({
  sections,
  position,
  onPick,
}: {
  sections: PaletteSection[];
  position: number;
  onPick: (index: number) => void;
}) {
  const arrowKeys = useArrowKeys();
  // Beside the question it lies between the options and Next, so Tab must pass it in one step.
  const beside = useWide();
  return (
    <>
      <StateCounts states={sections.flatMap(({ states }) => states)} />
      <Divider />
      {sections.map(({ title, first, states }) => (
        <Stack key={first} gap="xs">
          {sections.length > 1 && <Text variant="label">{title}</Text>}
          <Row wrap gap="xs">
            {states.map((state, index) => (
              <Item
                key={index}
                index={first + index}
                state={state}
                current={first + index === position}
                tabStop={!beside || first + index === position}
                arrowKeys={arrowKeys}
                onPick={onPick}
              />
            ))}
          </Row>
        </Stack>
      ))}
    </>
  );
}
