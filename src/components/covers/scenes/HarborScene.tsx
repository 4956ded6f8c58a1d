import { Person } from '../parts/people';
import { listSteps, repeatPath, Shape, Stroke } from '../parts/shapes';
import { Sky } from '../parts/Sky';

function Quay() {
  return (
    <>
      <Shape color="meadow" d="M0 84q80-8 150 48H0z" />
      <Shape color="coral" d="M6 136V96l17-16l17 16v40z" />
      <Shape color="cream" d="M40 136V86l18-16l18 16v50z" />
      <Shape color="violet" d="M76 136v-36l16-14l16 14v36z" />
      <Shape color="gold" d="M108 136v-26l15-12l15 12v26z" />
      <Stroke
        color="indigo"
        width={3}
        d="M5 97l18-17l17 16M40 86l18-16l18 16M76 100l16-14l16 14M108 110l15-12l16 13"
      />
      <Shape color="window" d={repeatPath('h7v9h-7z', [13, 26, 48, 61, 82, 95], [103])} />
      <Shape color="glass" d={repeatPath('h7v10h-7z', [13, 26, 48, 61, 82, 95, 119], [119])} />
      <Stroke color="bark" width={3} d={repeatPath('v14', listSteps(10, 24, 7), [138])} />
      <Shape color="wood" d="M0 135h164v6H0z" />
      <Person x={150} y={135} scale={0.75} shirt="red" skin="mediumSkin" pose="waving" />
    </>
  );
}

function Lighthouse() {
  return (
    <>
      <Shape color="cream" d="M334 128l5-54h14l5 54z" />
      <Shape color="red" d="M338 86h16l1 11h-18zM336 108h20l1 11h-22zM336 61l10-10l10 10z" />
      <Shape color="bulb" d="M340 61h12v12h-12z" />
      <Stroke color="ink" width={2} d="M336 74h20" />
      <Shape color="indigo" d="M296 148l16-16l18-6h34l20 8l16-2v16z" />
      <Shape color="sheen" d="M296 148l16-16l18-6l-6 22z" />
    </>
  );
}

function Sailboats() {
  return (
    <>
      <Shape color="cream" d="M262 148V88q24 26 30 60zM182 150v-34q14 14 16 34z" />
      <Shape color="coral" d="M258 148V98q-18 22-24 50z" />
      <Shape color="gold" d="M179 150v-26l-12 26z" />
      <Stroke color="ink" d="M260 86v68M181 115v40" />
      <Shape color="indigo" d="M230 152h66l-12 12h-44z" />
      <Shape color="red" d="M165 153h36l-7 8h-23z" />
    </>
  );
}

export function HarborScene() {
  return (
    <>
      <Sky color="skyWarm" sunX={214} sunY={100} cloudXs={[130, 250]} />
      <Shape color="glow" d="M346 66L0 22v62zM346 66l54-7v12z" />
      <Shape color="distant" d="M120 128q50-22 90-4q50-20 110 4z" />
      <Shape color="water" d="M0 126h400v54H0z" />
      <Shape color="deepWater" d="M0 162q50-10 100 0t100 0t100 0t100 0v18H0z" />
      <Stroke color="sun" width={2} d="M198 131h32M204 137h20M210 143h9" />
      <Stroke color="cream" width={1.2} d="M30 168h18M126 156h14M226 170h22M330 170h16M96 174h10" />
      <Quay />
      <Lighthouse />
      <Sailboats />
      <Stroke color="glass" width={1.2} d="M164 80q4-4 7 1q3-5 7-1m8-9q3-3 5 1q2-4 5-1" />
    </>
  );
}
