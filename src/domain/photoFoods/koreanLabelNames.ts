const PAIRS = `
  apple=사과, apricot=살구, avocado=아보카도, banana=바나나, blueberry=블루베리, cherry=체리,
  fig=무화과, grape=포도, grapefruit=자몽, kiwi=키위, lemon=레몬, lime=라임, mandarin=귤, mango=망고,
  melon=멜론, orange=오렌지, peach=복숭아, pear=배, persimmon=감, pineapple=파인애플, plum=자두,
  pomegranate=석류, raspberry=라즈베리, strawberry=딸기, watermelon=수박,

  asparagus=아스파라거스, bean=콩, bell pepper=파프리카, broccoli=브로콜리, carrot=당근,
  celery=샐러리, corn=옥수수, cucumber=오이, daikon=무, eggplant=가지, garlic=마늘,
  leek=대파, lettuce=상추, mushroom=버섯, onion=양파, pepper=고추, pea=완두콩, pickle=피클,
  potato=감자, pumpkin=호박, radish=무, spinach=시금치, tomato=토마토,
  zucchini=애호박, almond=아몬드, chestnut=밤, peanut=땅콩,

  anchovy=멸치, bacon=베이컨, beef=소고기, butter=버터, cheese=치즈, clam=조개, crab=게, egg=계란,
  fish=생선, fried chicken=치킨, fried egg=계란후라이, chicken=닭고기, ham=햄,
  lobster=랍스터, mackerel=고등어, meatball=미트볼, mussel=홍합, omelette=오믈렛, oyster=굴,
  salmon=연어, sausage=소시지, scallop=가리비, steak=스테이크, tuna=참치, yogurt=요거트,

  burrito=부리또, cereal=시리얼, curry=카레, dumpling=만두, fries=감자튀김, gyoza=만두,
  hamburger=햄버거, hot dog=핫도그, kebab=케밥, nachos=나초, oatmeal=오트밀, pasta=파스타, pizza=피자,
  ramen=라면, rice=밥, risotto=리조또, salad=샐러드, sandwich=샌드위치, soup=국, spaghetti=스파게티,
  spring roll=스프링롤, sushi=초밥, taco=타코, tempura=튀김,

  bagel=베이글, bread=빵, brownie=브라우니, cake=케이크, candy=사탕, cheesecake=치즈케이크,
  chocolate=초콜릿, cookie=쿠키, crepe=크레페, croissant=크루아상, cupcake=컵케이크, donut=도넛,
  honey=꿀, ice cream=아이스크림, muffin=머핀, pancake=팬케이크, pie=파이, popcorn=팝콘,
  pudding=푸딩, scone=스콘, tiramisu=티라미수, waffle=와플, white bread=식빵,

  beer=맥주, bubble tea=버블티, cocktail=칵테일, coffee=커피, juice=주스, milkshake=밀크쉐이크,
  red wine=레드와인, smoothie=스무디, soda=탄산음료, tea=차, white wine=화이트와인, wine=와인`;

/** Korean for the common foods that Vision can name, by their names in the diary's English. */
export const KOREAN_NAMES = new Map(
  PAIRS.split(',').map((pair) => {
    const [english, korean] = pair.trim().split('=');
    return [english, korean];
  }),
);
