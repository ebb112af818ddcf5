import type { Vocabulary } from "./types";

export const ENGLISH_VOCABULARY: Vocabulary = {
  plumber: {
    decisive: "plumb plumber plumbing",
    specific: `tap faucet toilet wc loo flush cistern sink basin washbasin shower bathtub tub
      bidet sewer sewage septic siphon unclog unblock boiler water+heater water+meter water+pump
      water+filter water+tank hot+water water+pressure underfloor+heating heated+floor towel+rail
      jacuzzi stopcock plughole gas+pipe no+water cesspit macerator stopvalve ballcock sprinkler
      water+main u+bend geyser water+ceiling leak+ceiling house+cold flat+cold apartment+cold`,
    typical: "pipe drain clog radiator heating valve flood burst hose bath pump overflow riser",
    weak: "leak drip water bathroom blocked blockage mixer",
  },
  electrician: {
    decisive: "electrician rewire rewiring",
    specific: `socket outlet wiring wire breaker fuse fusebox chandelier lamp bulb lightbulb
      spotlight lighting dimmer doorbell intercom cctv voltage earthing grounding short+circuit
      electric+meter electric+shock electricity blackout outage light+switch ceiling+fan
      ceiling+light led+strip generator solar stabilizer extension+cord security+camera rcd gfci
      inverter charger sconce downlight antenna aerial power+cut surge thermostat`,
    typical: "light power switch cable electric flicker spark trip plug circuit",
    weak: "meter panel shock fan",
  },
  welder: {
    decisive: "weld welder welding blacksmith metalwork",
    specific: `gate railing handrail grille grill window+bars canopy awning carport wrought
      metal+door steel+door iron+door metal+stair garage+door greenhouse argon barbecue
      security+bars burglar+bars fabricate balustrade banister+metal roller+shutter girder`,
    typical: "metal steel fence stainless aluminium aluminum",
    weak: "iron rust frame garage hinge",
  },
  air_conditioning: {
    decisive: "ac a+c aircon air+con air+condition hvac",
    specific: `conditioner split+system split+unit outdoor+unit indoor+unit ventilation duct
      chiller heat+pump climate+control`,
    typical: "freon refrigerant split vent regas cooling air+cold air+warm",
    weak: "compressor cool remote",
  },
  carpenter: {
    decisive: "carpenter carpentry joiner woodwork locksmith assemble assembly",
    specific: `lock latch drawer cabinet cupboard shelf shelve bookshelf bookcase laminate parquet
      floorboard skirting baseboard countertop worktop upholster curtain+rod curtain+rail doorknob
      door+frame deadbolt padlock decking pergola gazebo plywood veneer flatpack flat+pack ikea
      sill banister lost+key locked+out key+stuck`,
    typical: `door furniture wardrobe closet table chair desk bed sofa couch wood wooden timber
      window hinge creak squeak dresser bench crib blinds`,
    weak: "floor stair handle key kitchen frame",
  },
  painter: {
    decisive: "paint painter repaint decorator whitewash varnish",
    specific: `wallpaper plaster replaster putty primer emulsion stucco redecorate skim lacquer
      level+wall fresh+coat undercoat gloss enamel touch+up filler spackle coving`,
    typical: "ceiling peel mould mold facade stain",
    weak: "wall crack colour color",
  },
  appliance: {
    decisive: "appliance",
    specific: `washing+machine washer dishwasher fridge refrigerator freezer oven stove cooker hob
      cooktop burner microwave tv television vacuum kettle dryer toaster blender juicer
      multicooker coffee+machine sewing+machine hood hairdryer steam+iron fryer water+dispenser
      grinder induction gas+range ice+maker hoover humidifier food+processor air+fryer`,
    typical: "washing spin drum heater defrost",
    weak: "iron mixer compressor freeze boiler remote",
  },
  general_laborer: {
    decisive: `handyman builder bricklayer tiler roofer general+labor general+labour odd+job
      demolish demolition knock+down`,
    specific: `tile tiling retile grout brick concrete screed cement foundation roof gutter
      drywall plasterboard partition paving pave asphalt insulate insulation waterproof masonry
      hang+picture hang+mirror small+job render patio chimney mortar slab shed mount+tv hang+tv
      break+wall
      remove+wall`,
    typical: "renovate renovation construction build drill laborer labourer helper",
    weak: "wall fence floor hole",
  },
  day_laborer: {
    decisive: `day+labor day+labour day+laborer day+labourer mover porter loader carry carrying
      haul unload dig`,
    specific: `trench ditch rubbish garbage trash debris junk lawn mow weed tree prune shovel
      gardener firewood moving+house move+house move+furniture move+sofa move+piano relocate
      harvest clear+snow clear+out clearance stump rake hedge rubble piano truck
      furniture+upstairs removals`,
    typical: "garden yard moving load lift snow leaves grass boxes heavy sweep laborer labourer",
    weak: "clean cleanup move bags sand",
  },
};
