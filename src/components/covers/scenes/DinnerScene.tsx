import { StringLights } from '../parts/fixtures';
import { SeatedPerson } from '../parts/people';
import { Bush, Tree } from '../parts/plants';
import { listSteps, repeatPath, Shape, Stroke } from '../parts/shapes';
import { Sky } from '../parts/Sky';

function Guests() {
  return (
    <>
      <SeatedPerson x={96} y={146} shirt="violet" skin="mediumSkin" hair="bun" />
      <SeatedPerson x={140} y={146} shirt="coral" skin="lightSkin" hasRaisedHand />
      <SeatedPerson x={184} y={146} scale={0.78} shirt="gold" skin="darkSkin" hair="bun" />
      <SeatedPerson x={222} y={146} shirt="deepWater" skin="darkSkin" />
      <SeatedPerson x={264} y={146} shirt="red" skin="lightSkin" hair="long" />
      <SeatedPerson x={306} y={146} shirt="gold" skin="mediumSkin" />
    </>
  );
}

function Table() {
  return (
    <>
      <Stroke color="bark" width={5} d="M88 164l-5 16M312 164l5 16" />
      <Shape color="cream" d="M68 145h264l5 22H63z" />
      <Shape color="pink" d={repeatPath('h11v22h-11z', listSteps(74, 24, 11), [145])} />
      <Shape color="shade" d="M64 161h272l1 6H63z" />
      <Stroke color="leaf" width={7} d="M111 136h.1m6-2h.1m6 2h.1" />
      <Stroke color="coral" width={7} d="M279 136h.1m6-2h.1m6 2h.1" />
      <Shape color="indigo" d={repeatPath('h24q-2 9-12 9t-12-9z', [105, 273], [137])} />
      <Shape color="wood" d="M150 146a13 8 0 0 1 26 0z" />
      <Stroke color="glow" width={18} d={repeatPath('v1', [202, 243], [128])} />
      <Stroke color="cream" width={3} d={repeatPath('v-10', [202, 243], [145])} />
      <Stroke color="sun" width={3.5} d={repeatPath('v2', [202, 243], [128])} />
    </>
  );
}

export function DinnerScene() {
  return (
    <>
      <Sky color="skyLilac" sunX={226} sunY={58} cloudXs={[280, 110]} />
      <Shape
        color="meadow"
        d="M0 124a30 24 0 0 1 56-8a34 26 0 0 1 62 0a44 26 0 0 1 82 2a44 26 0 0 1 82-2a34 26 0 0 1 62 0a30 24 0 0 1 56 8v56H0z"
      />
      <Shape color="grass" d="M0 152h400v28H0z" />
      <Tree x={14} y={168} scale={2.4} />
      <Tree x={388} y={168} scale={2.4} color="pine" />
      <StringLights x={0} y={62} />
      <Guests />
      <Table />
      <Bush x={44} y={180} />
      <Bush x={358} y={180} color="leaf" />
    </>
  );
}
