import { writeFileSync } from "node:fs";
import QRCode from "qrcode";

const [WIDTH, HEIGHT, MODULE, FRAMES_A_CARD] = [320, 240, 8, 3];

function frameOf(text) {
  const { modules } = QRCode.create(text);
  const margin = (side) => (side - modules.size * MODULE) / 2;
  const inside = (place) => place >= 0 && place < modules.size;
  const luma = Buffer.alloc(WIDTH * HEIGHT).map((_, pixel) => {
    const column = Math.floor(((pixel % WIDTH) - margin(WIDTH)) / MODULE);
    const row = Math.floor((Math.floor(pixel / WIDTH) - margin(HEIGHT)) / MODULE);
    return inside(row) && inside(column) && modules.get(row, column) ? 16 : 235;
  });
  return Buffer.concat([Buffer.from("FRAME\n"), luma, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/** Writes a video that holds up each code in turn, and gives Chromium's flags to use it. */
export function cameraShowing(codes, file) {
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F1:1 Ip A1:1 C420jpeg\n`);
  const frames = codes.flatMap((code) => Array(FRAMES_A_CARD).fill(frameOf(code)));
  writeFileSync(file, Buffer.concat([header, ...frames]));
  return ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${file}`];
}
