import type { ImportFailure } from '@bank/domain/protocol/imports';
import { formatCount } from '../../ui/formatCount';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { ShortenedList } from './ShortenedList';

export function ProblemList({ failure }: { failure: ImportFailure }) {
  const { problems, problemCount, message } = failure;
  const isAnswerable = problems.every(({ option, fix }) => option ?? fix);
  const tone = isAnswerable ? 'warning' : 'error';
  const title = isAnswerable ? 'This file needs your answer' : 'This file cannot be imported yet';
  if (problemCount === 1) return <Notice tone={tone} title={title} message={message} />;
  if (isAnswerable) {
    const others = formatCount(problemCount - 1, 'more line');
    return <Notice tone={tone} title={title} message={`${message} (and ${others})`} />;
  }
  return (
    <>
      <Notice
        tone={tone}
        title={title}
        message={`It has ${formatCount(problemCount, 'problem')}. Change how it is read below, or correct the file and choose it again.`}
      />
      <ShortenedList totalCount={problemCount} expandLabel="Show more problems">
        {problems.map((problem, index) => (
          <ListRow
            key={index}
            title={problem.line === null ? 'The whole file' : `Line ${problem.line}`}
            description={problem.message}
          />
        ))}
      </ShortenedList>
    </>
  );
}
