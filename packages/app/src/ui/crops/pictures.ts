import apple from 'lucide-react-native/icons/apple';
import banana from 'lucide-react-native/icons/banana';
import bean from 'lucide-react-native/icons/bean';
import carrot from 'lucide-react-native/icons/carrot';
import cherry from 'lucide-react-native/icons/cherry';
import citrus from 'lucide-react-native/icons/citrus';
import coffee from 'lucide-react-native/icons/coffee';
import droplet from 'lucide-react-native/icons/droplet';
import egg from 'lucide-react-native/icons/egg';
import fish from 'lucide-react-native/icons/fish';
import flower from 'lucide-react-native/icons/flower';
import grape from 'lucide-react-native/icons/grape';
import leaves from 'lucide-react-native/icons/leafy-green';
import milk from 'lucide-react-native/icons/milk';
import nut from 'lucide-react-native/icons/nut';
import sprout from 'lucide-react-native/icons/sprout';
import tree from 'lucide-react-native/icons/tree-deciduous';
import wheat from 'lucide-react-native/icons/wheat';

export const CROP_ICONS = {
  apple,
  banana,
  bean,
  carrot,
  cherry,
  citrus,
  coffee,
  droplet,
  egg,
  fish,
  flower,
  grape,
  leaves,
  milk,
  nut,
  sprout,
  tree,
  wheat,
};
