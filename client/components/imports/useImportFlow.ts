import { useRef, useState } from "react";
import { formatColumns, type Columns } from "@shared/formats/columns";
import type { DateOrder } from "@shared/formats/dates";
import { checkFileSize, FileProblem } from "@shared/formats/problems";
import { failureMessage, failureOf } from "@/lib/api/failure";
import { pickFile } from "@/lib/device/files";
import type { PickedFile } from "@/lib/device/types";

export interface ReadingChoices {
  columns?: Columns;
  dateOrder?: DateOrder;
}

interface ImportProblem {
  code: string | undefined;
  message: string;
}

interface FlowState<Choices, Review> {
  file: PickedFile | null;
  choices: Partial<Choices>;
  review: Review | null;
  problem: ImportProblem | null;
  checking: boolean;
  /** The share of the file that has been uploaded for checking. */
  sent: number;
}

export interface ImportFlow<Choices, Review> extends FlowState<Choices, Review> {
  choose(): Promise<void>;
  /** Checks the same file again, with these choices changed. */
  revise(changes?: Partial<Choices>): Promise<void>;
  reset(): void;
}

const START = { file: null, choices: {}, review: null, problem: null, checking: false, sent: 0 };

/** The query of a file that the server reads. */
export const readingQuery = ({
  columns,
  dateOrder,
}: ReadingChoices): { columns: string | undefined; dateOrder?: DateOrder; brief: true } => ({
  columns: columns && formatColumns(columns),
  dateOrder,
  brief: true,
});

/** A file is read on the phone or by the server, and either may find fault with it. */
export function problemOf(error: unknown): ImportProblem {
  if (error instanceof FileProblem) return { code: error.code, message: error.message };
  const failure = failureOf(error);
  return {
    code: failure.kind === "refused" ? failure.code : undefined,
    message: failureMessage(error),
  };
}

/** The state of choosing a file and checking it. `check` must store nothing. */
export function useImportFlow<Choices extends ReadingChoices, Review>(
  check: (
    file: PickedFile,
    choices: Partial<Choices>,
    onProgress: (share: number) => void,
  ) => Promise<Review>,
): ImportFlow<Choices, Review> {
  const [state, setState] = useState<FlowState<Choices, Review>>(START);
  const latest = useRef(0);

  async function run(
    file: PickedFile,
    choices: Partial<Choices>,
    shown: Review | null,
  ): Promise<void> {
    const attempt = ++latest.current;
    // A slow answer must not replace the review of a newer choice.
    const update = (changes: Partial<FlowState<Choices, Review>>): void => {
      if (attempt === latest.current) setState((current) => ({ ...current, ...changes }));
    };
    update({ ...START, file, choices, review: shown, checking: true });
    try {
      checkFileSize(file.size);
      update({ review: await check(file, choices, (sent) => update({ sent })), checking: false });
    } catch (error) {
      update({ review: null, problem: problemOf(error), checking: false });
    }
  }

  return {
    ...state,
    async choose() {
      try {
        const file = await pickFile();
        if (file) await run(file, {}, null);
      } catch (error) {
        setState({ ...START, problem: problemOf(error) });
      }
    },
    async revise(changes) {
      const choices = changes ? { ...state.choices, ...changes } : state.choices;
      if (state.file) await run(state.file, choices, state.review);
    },
    reset() {
      latest.current++;
      setState(START);
    },
  };
}
