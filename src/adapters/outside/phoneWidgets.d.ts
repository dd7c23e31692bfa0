import type { Widgets } from '@/services/Widgets';

export declare function phoneWidgets(): Widgets;
