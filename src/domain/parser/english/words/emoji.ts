/** Each is a food by itself, even with nothing between it and the next. */
export const FOOD_EMOJI = `
apple = 🍎 = 🍏, pear = 🍐, orange = 🍊, lemon = 🍋, banana = 🍌, watermelon = 🍉, grape = 🍇,
strawberry = 🍓, blueberry = 🫐, melon = 🍈, cherry = 🍒, peach = 🍑, mango = 🥭, pineapple = 🍍,
coconut = 🥥, kiwi = 🥝, tomato = 🍅, eggplant = 🍆, avocado = 🥑, pea = 🫛, broccoli = 🥦, greens = 🥬,
cucumber = 🥒, chili pepper = 🌶, bell pepper = 🫑, corn = 🌽, carrot = 🥕, olive = 🫒, garlic = 🧄,
onion = 🧅, ginger = 🫚, potato = 🥔, sweet potato = 🍠, mushroom = 🍄, bean = 🫘, peanut = 🥜,
chestnut = 🌰, croissant = 🥐, bagel = 🥯, bread = 🍞, baguette = 🥖, flatbread = 🫓, pretzel = 🥨,
cheese = 🧀, egg = 🥚 = 🍳, butter = 🧈, pancake = 🥞, waffle = 🧇, bacon = 🥓, steak = 🥩, chicken = 🍗,
meat = 🍖, hot dog = 🌭, burger = 🍔, fries = 🍟, pizza = 🍕, sandwich = 🥪, pita = 🥙, falafel = 🧆,
taco = 🌮, burrito = 🌯, tamale = 🫔, salad = 🥗, paella = 🥘, fondue = 🫕, spaghetti = 🍝, noodle = 🍜,
stew = 🍲, curry = 🍛, sushi = 🍣, bento = 🍱, dumpling = 🥟, oyster = 🦪, shrimp = 🍤 = 🦐, crab = 🦀,
lobster = 🦞, squid = 🦑, fish = 🐟, onigiri = 🍙, rice = 🍚, cereal = 🥣, mooncake = 🥮, dango = 🍡,
shaved ice = 🍧, ice cream = 🍨 = 🍦, pie = 🥧, cupcake = 🧁, cake = 🍰 = 🎂, custard = 🍮, lollipop = 🍭,
candy = 🍬, chocolate = 🍫, popcorn = 🍿, donut = 🍩, cookie = 🍪, honey = 🍯, salt = 🧂, milk = 🥛,
coffee = ☕, tea = 🍵 = 🫖, juice = 🧃, soft drink = 🥤, bubble tea = 🧋, sake = 🍶, beer = 🍺 = 🍻,
wine = 🍷, champagne = 🥂 = 🍾, whiskey = 🥃, cocktail = 🍸 = 🍹, yerba mate = 🧉
`;
