import { relative } from 'node:path';

export interface Fault {
  file: string;
  line: number;
  cause: string;
}

export const formatPlace = ({ file, line }: Pick<Fault, 'file' | 'line'>) =>
  `${relative('', file)}:${line}`;

export const formatFault = (fault: Fault) => `${formatPlace(fault)}: ${fault.cause}`;

/** A file, or a value in one. Its line is looked up only when it is reported. */
export class Place {
  constructor(
    readonly file: string,
    private readonly lineOf: (path: PropertyKey[]) => number = () => 1,
    private readonly path: PropertyKey[] = [],
  ) {}

  get line() {
    return this.lineOf(this.path);
  }

  at(...keys: PropertyKey[]) {
    return new Place(this.file, this.lineOf, [...this.path, ...keys]);
  }

  fault(cause: string): Fault {
    return { file: this.file, line: this.line, cause };
  }
}
