import { SeatedPerson } from '../parts/people';
import { PottedPlant } from '../parts/plants';
import { Disc, repeatPath, Shape, Stroke } from '../parts/shapes';

function Bookcases() {
  return (
    <>
      <Shape color="bark" d={repeatPath('h108v116h-108z', [8, 284], [52])} />
      <Shape color="coral" d={repeatPath('v-24h8v24zm52 0v-20h7v20z', [16, 306], [84, 156])} />
      <Shape color="gold" d={repeatPath('v-20h6v20zm60 0l-7-22l6-2l7 22z', [25, 315], [84, 156])} />
      <Shape color="water" d={repeatPath('v-26h9v26zm22 0v-18h7v18z', [32, 322], [84, 156])} />
      <Shape color="cream" d={repeatPath('v-22h10v22z', [42, 98, 294, 332], [84, 156])} />
      <Shape color="violet" d={repeatPath('v-25h9v25zm72 0v-22h8v22z', [16, 292], [120])} />
      <Shape color="pink" d={repeatPath('v-21h7v21zm20-7v-6h24v6z', [26, 302], [120])} />
      <Shape
        color="leaf"
        d={repeatPath('v-24h7v24zm10 0v-6h29v6zm63 0v-26h9v26z', [34, 310], [120])}
      />
      <Stroke color="shade" d={repeatPath('h92', [16, 292], [70, 79, 142, 151])} />
      <Shape color="wood" d={repeatPath('h112v4h-112z', [6, 282], [49, 84, 120, 156])} />
    </>
  );
}

function Window() {
  return (
    <>
      <Shape color="skyBlue" d="M164 118V80a36 34 0 0 1 72 0v38z" />
      <Disc color="sun" x={216} y={72} r={8} />
      <Shape color="meadow" d="M164 118v-14q18-14 38-4t34-4v22z" />
      <Stroke color="cream" width={3} d="M164 118V80a36 34 0 0 1 72 0v38zM200 46v72M164 86h72" />
    </>
  );
}

function Readers() {
  return (
    <>
      <Shape color="violet" d="M146 156v-24q0-10 10-10h88q10 0 10 10v24z" />
      <SeatedPerson x={178} y={150} shirt="gold" skin="darkSkin" hair="bun" />
      <SeatedPerson x={222} y={150} shirt="pink" skin="lightSkin" />
      <Shape color="indigo" d="M138 166v-24a6 6 0 0 1 12 0v8h100v-8a6 6 0 0 1 12 0v24z" />
      <Stroke color="ink" width={8} d={repeatPath('v16', [172, 184, 216, 228], [153])} />
      <Shape color="red" d="M166 134l12 3l12-3v14l-12 3l-12-3z" />
      <Shape color="pine" d="M210 134l12 3l12-3v14l-12 3l-12-3z" />
      <Stroke color="cream" d={repeatPath('l11 3l11-3m-11 3v12', [167, 211], [134])} />
    </>
  );
}

export function LibraryScene() {
  return (
    <>
      <Shape color="wall" d="M0 0h400v180H0z" />
      <Bookcases />
      <Window />
      <Shape color="wood" d="M0 166h400v14H0z" />
      <Shape color="gold" d="M104 174a96 7 0 1 0 192 0a96 7 0 1 0-192 0z" />
      <Readers />
      <Disc color="glow" x={134} y={100} r={30} />
      <Stroke color="ink" width={2} d="M132 104v66M126 170h12" />
      <Shape color="bulb" d="M124 88h16l5 18h-26z" />
      <PottedPlant x={276} y={174} />
    </>
  );
}
