import { Person } from '../parts/people';
import { Bush, Tree } from '../parts/plants';
import { Disc, repeatPath, Shape, Stroke } from '../parts/shapes';
import { Sky } from '../parts/Sky';

function Schoolhouse() {
  return (
    <>
      <Shape color="coral" d="M104 102h192v54H104z" />
      <Shape color="indigo" d="M97 104l14-20h178l14 20z" />
      <Shape color="shade" d="M104 104h192v4H104zM228 108h7v48h-7z" />
      <Shape
        color="window"
        d={repeatPath('h14v14h-14z', [111, 131, 151, 235, 255, 275], [113, 134])}
      />
      <Stroke
        color="cream"
        width={1}
        d={repeatPath('m7 0v14m-7-7h14', [111, 131, 151, 235, 255, 275], [113, 134])}
      />
      <Shape color="cream" d="M172 156V82l28-22l28 22v74z" />
      <Stroke color="red" width={5} d="M169 84l31-25l31 25" />
      <Disc color="gold" x={200} y={90} r={12} />
      <Disc color="window" x={200} y={90} r={9} />
      <Stroke color="ink" d="M200 84v6l4 3M200 56V38" />
      <Shape color="gold" d="M201 38h16l-4 4l4 5h-16z" />
      <Shape color="violet" d="M187 156v-26a13 13 0 0 1 26 0v26z" />
      <Shape color="window" d="M191 130a9 9 0 0 1 18 0z" />
      <Stroke color="indigo" width={1.2} d="M200 133v23" />
    </>
  );
}

function Swing() {
  return (
    <>
      <Stroke color="red" width={3} d="M322 162l12-46l8 46M378 162l8-46l12 46M334 116h52" />
      <Stroke color="ink" width={1} d="M353 117v32M367 117v32" />
      <Stroke color="gold" width={3.5} d="M351 150h18" />
    </>
  );
}

export function SchoolScene() {
  return (
    <>
      <Sky color="skyBlue" sunX={132} sunY={60} cloudXs={[250, 30]} />
      <Shape color="meadow" d="M0 124q60-30 140-8t260-8v72H0z" />
      <Shape color="grass" d="M0 150h400v30H0z" />
      <Schoolhouse />
      <Swing />
      <Shape color="sand" d="M185 156h30l34 24h-98z" />
      <Bush x={128} y={160} />
      <Bush x={272} y={160} />
      <Tree x={52} y={162} scale={1.6} />
      <Tree x={10} y={158} color="gold" />
      <Tree x={312} y={152} scale={0.9} color="pine" />
      <Person
        x={92}
        y={175}
        scale={1.2}
        shirt="violet"
        skin="lightSkin"
        hair="long"
        pose="walking"
      />
      <Person x={108} y={175} scale={0.8} shirt="gold" skin="lightSkin" pose="walking" />
      <Person x={178} y={176} scale={0.85} shirt="red" skin="darkSkin" hair="bun" pose="running" />
      <Person x={226} y={174} scale={0.85} shirt="leaf" skin="mediumSkin" pose="waving" />
    </>
  );
}
