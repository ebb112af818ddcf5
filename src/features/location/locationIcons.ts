import type { LucideIcon } from "lucide-react-native";
import BedDouble from "lucide-react-native/icons/bed-double";
import Building2 from "lucide-react-native/icons/building-2";
import Bus from "lucide-react-native/icons/bus";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import Drama from "lucide-react-native/icons/drama";
import Flag from "lucide-react-native/icons/flag";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Hospital from "lucide-react-native/icons/hospital";
import House from "lucide-react-native/icons/house";
import Landmark from "lucide-react-native/icons/landmark";
import MapPin from "lucide-react-native/icons/map-pin";
import Plane from "lucide-react-native/icons/plane";
import School from "lucide-react-native/icons/school";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Signpost from "lucide-react-native/icons/signpost";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import Store from "lucide-react-native/icons/store";
import TrainFront from "lucide-react-native/icons/train-front";
import TrainFrontTunnel from "lucide-react-native/icons/train-front-tunnel";
import Trees from "lucide-react-native/icons/trees";
import type { LocationKind } from "@/api/generated/endpoints";

export const LOCATION_ICONS: Record<LocationKind, LucideIcon> = {
  city: Building2,
  district: MapPin,
  town: Building2,
  street: Signpost,
  neighborhood: House,
  metro_station: TrainFrontTunnel,
  bazaar: Store,
  bus_stop: Bus,
  railway_station: TrainFront,
  airport: Plane,
  school: School,
  college: GraduationCap,
  university: GraduationCap,
  clinic: Stethoscope,
  hospital: Hospital,
  hotel: BedDouble,
  place_of_worship: Landmark,
  museum: Landmark,
  theater: Drama,
  cinema: Clapperboard,
  park: Trees,
  shopping_mall: ShoppingBag,
  landmark: Flag,
};
