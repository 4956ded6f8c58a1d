import { Bunting } from '../parts/fixtures';
import { Person, SeatedPerson } from '../parts/people';
import { Tree } from '../parts/plants';
import { Disc, repeatPath, Shape, Stroke } from '../parts/shapes';
import { Sky } from '../parts/Sky';

const AWNING_STRIPES =
  'l12-20h13l-7 20v4a9 7 0 0 1-18 0zm36 0l2-20h14l2 20v4a9 7 0 0 1-18 0zm36 0l-7-20h13l12 20v4a9 7 0 0 1-18 0z';

function Stalls() {
  return (
    <>
      <Shape color="glow" d={repeatPath('h80v34h-80z', [30, 160, 290], [110])} />
      <Stroke color="bark" width={2.5} d={repeatPath('v54m76 0v-54', [32, 162, 292], [108])} />
      <Shape color="cream" d={repeatPath('l12-20h66l12 20v4h-90z', [25, 155, 285], [106])} />
      <Shape
        color="cream"
        d={repeatPath('h18a9 7 0 0 1-18 0z', [43, 79, 173, 209, 303, 339], [110])}
      />
      <Shape color="red" d={`M25 106${AWNING_STRIPES}`} />
      <Shape color="violet" d={`M155 106${AWNING_STRIPES}`} />
      <Shape color="leaf" d={`M285 106${AWNING_STRIPES}`} />
      <Stroke color="coral" width={7} d="M42 138h.1m7 0h.1m7 0h.1m-11-6h.1m7 0h.1" />
      <Stroke color="leaf" width={7} d="M84 138h.1m7 0h.1m7 0h.1m-11-6h.1m7 0h.1" />
      <Shape color="pink" d="M170 141v-9h4v-7h12v7h4v9z" />
      <Shape color="gold" d="M212 141a10 8 0 0 1 20 0z" />
      <Stroke color="pine" d={repeatPath('v-12m0 12l-6-10m6 10l6-10', [306, 354], [141])} />
      <Stroke color="pink" width={6} d={repeatPath('h.1m-7 3h.1m14 0h.1', [306, 354], [127])} />
      <SeatedPerson x={70} y={144} scale={0.62} shirt="water" skin="mediumSkin" />
      <SeatedPerson x={201} y={144} scale={0.62} shirt="coral" skin="lightSkin" hair="long" />
      <SeatedPerson x={330} y={144} scale={0.62} shirt="gold" skin="darkSkin" />
      <Shape color="wood" d={repeatPath('h84v22h-84z', [28, 158, 288], [141])} />
      <Stroke color="shade" d={repeatPath('h82', [29, 159, 289], [148, 156])} />
    </>
  );
}

export function MarketScene() {
  return (
    <>
      <Sky color="skyWarm" sunX={200} sunY={48} cloudXs={[270, 84]} />
      <Shape
        color="distant"
        d="M0 150v-44l20-14l20 14V92h34v20h50l18-14l18 14h84V90l14-24l14 24v20h50V96h36l20-12l22 14v52z"
      />
      <Tree x={138} y={152} />
      <Tree x={266} y={152} scale={1.1} />
      <Shape color="sand" d="M0 148h400v32H0z" />
      <Stalls />
      <Bunting x={0} y={46} />
      <Person
        x={126}
        y={175}
        scale={1.25}
        shirt="violet"
        skin="darkSkin"
        hair="bun"
        pose="walking"
      />
      <Person x={252} y={176} scale={1.25} shirt="gold" skin="lightSkin" pose="walking" />
      <Person x={270} y={176} scale={0.8} shirt="red" skin="mediumSkin" hair="long" pose="waving" />
      <Stroke color="ink" width={0.6} d="M277 153q4-10 2-22" />
      <Disc color="coral" x={279} y={126} r={6.5} />
    </>
  );
}
