import { Bicycle, StreetLamp } from '../parts/fixtures';
import { Person } from '../parts/people';
import { Tree } from '../parts/plants';
import { listSteps, repeatPath, Shape, Stroke } from '../parts/shapes';
import { Sky } from '../parts/Sky';

function WestHouses() {
  return (
    <>
      <Shape color="gold" d="M-4 92h62v70H-4z" />
      <Shape color="red" d="M-4 93V80h56l8 13z" />
      <Shape color="glass" d={repeatPath('h9v14h-9z', [6, 23, 40], [102, 126])} />
      <Shape color="window" d="M23 102h9v14h-9zM6 126h9v14H6z" />
      <Shape color="coral" d="M58 64h66v98H58z" />
      <Shape color="cream" d="M55 60h72v6H55z" />
      <Shape color="shade" d="M58 66h66v3H58zM118 69h6v93h-6z" />
      <Shape color="window" d={repeatPath('v-10a5 5 0 0 1 10 0v10z', [66, 85, 104], [90, 113])} />
      <Shape
        color="glass"
        d="M85 90V80a5 5 0 0 1 10 0v10zM104 113v-10a5 5 0 0 1 10 0v10zM66 128h10v16H66z"
      />
      <Stroke color="cream" width={1.8} d={repeatPath('h12', [65, 84, 103], [91, 114])} />
      <Shape color="indigo" d="M92 154v-20a8 8 0 0 1 16 0v20z" />
      <Shape color="cream" d="M89 154h22v4h3v4H86v-4h3z" />
      <Shape color="violet" d="M124 162V84h8v-8h8v-8h20v8h8v8h8v78z" />
      <Shape color="window" d={repeatPath('h9v13h-9z', [133, 158], [92, 114, 136])} />
      <Shape color="glass" d="M146 76h8v9h-8zM158 92h9v13h-9zM133 114h9v13h-9z" />
    </>
  );
}

function CornerShop() {
  return (
    <>
      <Shape color="cream" d="M176 98h72v64h-72z" />
      <Shape color="indigo" d="M174 99l7-13h62l7 13z" />
      <Shape color="glass" d={repeatPath('h11v13h-11z', [185, 206, 227], [105])} />
      <Stroke color="leaf" width={3.5} d={repeatPath('h11', [185, 206, 227], [119])} />
      <Shape color="window" d="M182 136h38v20h-38z" />
      <Shape color="pine" d="M226 136h15v26h-15zM182 154h38v8h-38z" />
      <Shape color="sand" d="M176 126h72v9h-72z" />
      <Shape color="red" d={repeatPath('h8v10a4 4 0 0 1-8 0z', listSteps(176, 16, 5), [126])} />
      <Shape color="pink" d={repeatPath('h8v10a4 4 0 0 1-8 0z', listSteps(184, 16, 4), [126])} />
    </>
  );
}

function EastHouses() {
  return (
    <>
      <Shape color="wood" d="M286 58V46l8-5l8 5v12z" />
      <Stroke color="ink" d="M288 58v7M300 58v7" />
      <Shape color="indigo" d="M248 66h70v96h-70z" />
      <Shape color="violet" d="M246 63h74v5h-74z" />
      <Shape color="window" d={repeatPath('h11v13h-11z', [257, 278, 299], [75, 97, 119])} />
      <Shape color="violet" d="M278 75h11v13h-11zM257 97h11v13h-11zM299 119h11v13h-11z" />
      <Stroke
        color="cream"
        width={1}
        d={repeatPath('h38v6h-38zm8 0v6m7-6v6m8-6v6m7-6v6', [275], [105, 127])}
      />
      <Shape color="gold" d="M275 141h16v21h-16z" />
      <Shape color="pink" d="M318 96l24-20l24 20v66h-48z" />
      <Stroke color="red" width={4} d="M317 97l25-21l25 21" />
      <Shape color="window" d={repeatPath('h10v14h-10z', [327, 347], [103, 128])} />
      <Shape color="leaf" d="M366 88h36v74h-36z" />
      <Shape color="glass" d={repeatPath('h9v14h-9z', [374, 390], [97, 121])} />
    </>
  );
}

export function StreetScene() {
  return (
    <>
      <Sky color="skyLilac" sunX={204} sunY={62} cloudXs={[96, 300]} />
      <Shape
        color="distant"
        d="M0 160V78h26V66h30v30h60V80h36v22h70V84h28V70h30v26h60V72h34v14h26v74z"
      />
      <WestHouses />
      <CornerShop />
      <EastHouses />
      <Shape color="sand" d="M0 162h400v10H0z" />
      <Shape color="glass" d="M0 172h400v8H0z" />
      <Tree x={50} y={167} />
      <Tree x={364} y={167} scale={1.05} color="gold" />
      <StreetLamp x={253} y={168} />
      <Bicycle x={148} y={168} />
      <Person x={194} y={170} shirt="gold" skin="darkSkin" pose="waving" />
      <Person x={214} y={170} shirt="violet" skin="lightSkin" hair="long" />
      <Person x={311} y={170} shirt="coral" skin="mediumSkin" hair="bun" pose="walking" />
      <Person x={324} y={170} scale={0.7} shirt="leaf" skin="mediumSkin" pose="walking" />
    </>
  );
}
