// Converts the image on stdin to a JPEG on stdout. The argument is its longest side in pixels.
import { buffer } from 'node:stream/consumers';
import { convertToJpeg } from './jpeg';

process.stdout.write(await convertToJpeg(await buffer(process.stdin), Number(process.argv[2])));
