/**
 * The causes of each defect, in the order that the sources stress them (model-labelled: none gives frequencies).
 * A cause is `[key, weight, ...clues]`. A clue is a key under `words` in the catalogue, or a fact about the recipe.
 */
export const CAUSES = {
  crawling: [
    ['shrinkage', 4, 'crackedCoat', 'muchClay', 'shrinkingMaterials'],
    ['thickCoat', 3, 'thick', 'layered'],
    ['weakBond', 2, 'dirty'],
    ['firedDamp', 1, 'damp'],
    ['stiffMelt', 0, 'underglaze', 'muchOpacifier'],
  ],
  pinholing: [
    ['bodyGas', 4, 'lowBisque', 'darkClay'],
    ['noTimeToHeal', 3, 'fast'],
    ['thickCoat', 2, 'thick', 'layered'],
    ['weakBond', 1, 'dirty'],
    ['firedDamp', 1, 'damp'],
    ['gassyGlaze', 1, 'muchZincOrRutile'],
  ],
  // A thick coat or a thermal shock only exposes a poor fit, so no clue lifts them above it.
  crazing: [
    ['expansion', 9, 'highAlkali', 'delayed'],
    ['porousBody', 2, 'underfired', 'porous'],
    ['exposedFit', 1, 'thick', 'shock'],
  ],
  shivering: [
    ['compression', 4, 'lithium'],
    ['wrongBody', 2, 'allGlazes'],
    ['poorGrip', 1, 'dirty', 'underglaze'],
    ['reduction', 0, 'reduction'],
  ],
  blistering: [
    ['thickCoat', 3, 'thick', 'layered'],
    ['overfired', 3, 'overfired'],
    ['noTimeToHeal', 2, 'fast'],
    ['firedDamp', 1, 'damp'],
    ['gassyGlaze', 0, 'muchZincOrRutile'],
  ],
  running: [
    ['thickCoat', 4, 'thick', 'layered'],
    ['overfired', 3, 'overfired'],
    ['fluidRecipe', 2, 'lowAlumina'],
  ],
  dunting: [
    ['inversion', 4, 'shock', 'fast'],
    ['oneSided', 2, 'inside', 'thick'],
    ['unevenWalls', 1, 'uneven', 'base'],
  ],
  bloating: [
    ['overfired', 4, 'overfired', 'darkClay'],
    ['bodyGas', 3, 'lowBisque', 'fast'],
    ['badClay', 1, 'reclaim'],
  ],
  cracking: [
    ['unevenDrying', 4, 'uneven', 'joins'],
    ['wetBase', 3, 'base'],
    ['steam', 2, 'damp', 'burst'],
    ['inversion', 1, 'shock', 'sharp'],
    ['knocks', 0],
  ],
  warping: [
    ['unevenDrying', 4, 'uneven', 'joins'],
    ['overfired', 3, 'overfired', 'porcelain'],
    ['poorSupport', 2, 'wide'],
  ],
  underfired: [
    ['coolKiln', 4, 'slowKiln'],
    ['coldSpot', 3, 'shelf'],
    ['wrongCone', 2, 'allGlazes'],
  ],
  overfired: [
    ['hotKiln', 4, 'longHold'],
    ['wrongCone', 3, 'earthenware', 'lowFire'],
    ['hotSpot', 2, 'shelf'],
  ],
}
