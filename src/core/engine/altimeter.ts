import type { Sample } from '../ride/log';

export class Altimeter {
  altM: number | null = null;

  read({ fix }: Sample): void {
    if (fix === null || fix.altM === null) return;
    this.altM = this.altM === null ? fix.altM : this.altM + (fix.altM - this.altM) / 5;
  }

  restart(): void {
    this.altM = null;
  }
}
