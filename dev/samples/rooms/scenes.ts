import {
  at,
  box,
  emptyRoom,
  FRAMED_PRINT,
  line,
  oval,
  pendant,
  PLANT,
  sashWindow,
  SHADOW,
  shape,
} from './parts';

const livingRoom = [
  emptyRoom('#a9c2ae', '#cfa26b'),
  at(490, 150, sashWindow(140, 175)),
  at(252, 172, FRAMED_PRINT),
  at(400, 24, pendant(58, '#f1e7d3')),
  shape('M185 432H495L560 545H105Z', '#f1e9db'),
  line('M195 444H487L538 533H131Z', '#d9b99a', 3),
  line('M152 250V418M136 420H168', '#3b3f45', 4),
  shape('M134 208H170L182 256H122Z', '#fbf0d2'),
  oval(315, 436, 145, 12, SHADOW),
  line('M208 410L203 434M422 410L427 434', '#4a3a2e', 7),
  box(200, 296, 230, 90, '#d9a23f', 20),
  box(222, 318, 52, 46, '#f7eedd', 11),
  box(356, 318, 52, 46, '#3f6078', 11),
  box(196, 380, 238, 36, '#bf8a2d', 8),
  box(208, 360, 106, 30, '#e5b355', 10),
  box(316, 360, 106, 30, '#e5b355', 10),
  box(180, 338, 32, 76, '#cc9535', 14),
  box(418, 338, 32, 76, '#cc9535', 14),
  oval(335, 516, 66, 9, SHADOW),
  line('M298 478L288 514M372 478L382 514', '#4a3a2e', 6),
  oval(335, 476, 70, 16, '#6d4c35'),
  oval(335, 471, 70, 15, '#8a6244'),
  box(305, 460, 42, 9, '#3f6078', 2),
  at(640, 448, PLANT),
];

function cupboard(height: number, fill: string, handleY: number): string {
  return (
    box(1, 0, 68, height, fill, 3) + line(`M25 ${handleY}H45`, '#c9a04e', 4)
  );
}

function stool(x: number): string {
  return at(
    x,
    462,
    oval(0, 74, 32, 6, SHADOW),
    line('M-14 6L-24 72M14 6L24 72M-19 46H19', '#3b3f45', 4),
    box(-28, -4, 56, 13, '#bd6a43', 6),
  );
}

const kitchen = [
  emptyRoom('#5d7f9e', '#c9b79c'),
  at(330, 135, sashWindow(140, 135)),
  ...[150, 220].map(x => at(x, 140, cupboard(96, '#f4f0e8', 82))),
  oval(365, 424, 230, 8, SHADOW),
  box(154, 330, 416, 94, '#c4beb2'),
  ...[150, 290, 360, 430, 500].map(x =>
    at(x, 330, cupboard(86, '#f4f0e8', 13)),
  ),
  box(221, 330, 68, 86, '#3b3f45', 3),
  box(230, 356, 50, 44, '#5b626b', 4),
  line('M232 344H278', '#d5d8dc', 4),
  box(144, 316, 430, 13, '#b9854f', 3),
  box(234, 292, 42, 24, '#cf5b43', 6),
  line('M228 294H282M251 287H259', '#a84430', 4),
  line('M400 315V292a12 12 0 0 1 24 0', '#c9a04e', 5),
  box(490, 214, 74, 7, '#b9854f', 2),
  box(498, 184, 20, 30, '#f7eedd', 5),
  box(526, 194, 28, 20, '#de8b57', 5),
  oval(508, 296, 9, 9, '#f0b63f'),
  oval(525, 295, 9, 9, '#8fb85a'),
  shape('M490 298H544Q540 316 517 316T490 298Z', '#ffffff'),
  oval(626, 428, 56, 7, SHADOW),
  box(580, 190, 92, 238, '#e3e7ea', 12),
  line('M581 272H671M594 232V258M594 288V330', '#aab1b8', 3),
  at(400, 24, pendant(48, '#e0a93e')),
  oval(400, 560, 92, 11, SHADOW),
  line('M350 468L334 558M450 468L466 558', '#8a6244', 9),
  oval(400, 470, 104, 17, '#a06f3f'),
  oval(400, 464, 104, 16, '#c4915a'),
  stool(252),
  stool(548),
  at(84, 492, PLANT),
];

function bedside(x: number): string {
  return at(
    x,
    356,
    oval(26, 62, 32, 5, SHADOW),
    line('M8 40V60M44 40V60', '#4a3a2e', 4),
    box(0, 0, 52, 42, '#a06f3f', 4),
    oval(26, 20, 3, 3, '#f7eedd'),
    oval(26, -12, 10, 13, '#3f6078'),
    shape('M14 -52H38L46 -22H6Z', '#fbf0d2'),
  );
}

const bedroom = [
  emptyRoom('#e2c3b0', '#b58a5e'),
  at(545, 140, sashWindow(105, 150)),
  at(287, 168, FRAMED_PRINT),
  at(400, 24, pendant(52, '#56806b')),
  oval(340, 500, 235, 52, '#f1e9db'),
  bedside(168),
  bedside(470),
  box(232, 282, 226, 110, '#8a6244', 16),
  oval(338, 512, 170, 11, SHADOW),
  line('M204 490V510M472 490V510', '#4a3a2e', 9),
  shape('M240 352H450L494 440V478H182V440Z', '#fbfaf7'),
  box(254, 324, 84, 40, '#ffffff', 14),
  box(352, 324, 84, 40, '#ffffff', 14),
  box(317, 338, 56, 34, '#d9a23f', 10),
  shape('M216 386H467L496 442H180Z', '#6f9783'),
  box(180, 438, 316, 56, '#56806b', 8),
  at(676, 470, PLANT),
];

/** Walls and floors are flat colours, so that the stand-in renderer can tint them. */
export const SCENES = { living: livingRoom, kitchen, bedroom };
