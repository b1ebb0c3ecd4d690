import type { ImportQuestion } from "@remontada/api-client";
import { Icon, ListGroup, ListRow, RadioList, Text, XStack, YStack } from "@remontada/ui";
import Calendar from "lucide-react-native/icons/calendar";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useGateways } from "../../gateways";
import { useFormatters } from "../../hooks/use-formatters";
import { formatCalendarDate, parseCalendarDate } from "./calendar-dates";
import { getAnswer, setAnswer } from "./import-options";
import type { ImportEditorProps } from "./use-import-flow";

const EARLIEST_MATCH_DATE = new Date(1990, 0, 1);

interface AnswerProps {
  question: ImportQuestion;
  answer: string | null;
  onAnswer: (value: string) => void;
}

function DateAnswer({ answer, onAnswer }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, languageTag } = useFormatters();
  const { Dialog } = useGateways().dateTimePicker;
  const [isOpen, setIsOpen] = useState(false);
  const [today] = useState(() => new Date());
  const date = answer === null ? null : parseCalendarDate(answer);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Calendar}
          title={date ? formatDate(date) : t("imports.chooseDate")}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Dialog
        isOpen={isOpen}
        isDateOnly
        value={date ?? today}
        minimumDate={EARLIEST_MATCH_DATE}
        maximumDate={today}
        locale={languageTag}
        title={t("imports.chooseDate")}
        confirmLabel={t("common.done")}
        onCancel={() => setIsOpen(false)}
        onConfirm={(pickedDate) => {
          setIsOpen(false);
          onAnswer(formatCalendarDate(pickedDate));
        }}
      />
    </>
  );
}

function ChoiceAnswer({ question, answer, onAnswer }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const selectedChoice = question.choices.find(({ value }) => value === answer);

  if (selectedChoice && !isEditing) {
    return (
      <ListGroup>
        <ListRow
          title={selectedChoice.label}
          value={t("common.edit")}
          hasChevron
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
    );
  }
  return (
    <RadioList
      label={question.message}
      options={question.choices}
      value={answer ?? ""}
      onChange={(value) => {
        setIsEditing(false);
        onAnswer(value);
      }}
    />
  );
}

/** What the server asks where the file can be read in more than one way. */
export function ImportQuestions({ preview, options, onChange }: ImportEditorProps): ReactElement[] {
  return preview.questions.map((question) => {
    const answer = getAnswer(options, question);
    const Answer = question.kind === "default_date" ? DateAnswer : ChoiceAnswer;
    return (
      <YStack
        key={question.kind}
        padding={10}
        gap={10}
        borderRadius="$panel"
        backgroundColor={answer === null ? "$warningSoft" : "$surfaceVariant"}
      >
        <XStack paddingHorizontal={4} paddingTop={4} gap={10} alignItems="center">
          {answer === null ? (
            <Icon icon={CircleQuestionMark} color="warning" />
          ) : (
            <Icon icon={CircleCheck} color="success" />
          )}
          <Text variant="bodyStrong" flex={1}>
            {question.message}
          </Text>
        </XStack>
        <Answer
          question={question}
          answer={answer}
          onAnswer={(value) => onChange(setAnswer(options, { kind: question.kind, value }))}
        />
      </YStack>
    );
  });
}
