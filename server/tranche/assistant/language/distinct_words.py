"""Words that staff may type, which resemble a word of the lexicon and are no misspelling of it."""

WORD_LIST = """
admit adviser albert alice alter arrest attack auction backed backing baker baking ban banker bar
base bath beef beer bell bill bills bitter black blow boat boom boring bought brad brake broad
brooke brother brunch bus butter cafe cancer car carey caroline carrier cars causing cease cell
center charger charitable cheated clause cleaning closer closet coating coding college committee
computer core corner courier courtesy covering crash credited currency custom cutting dairy dance
dave deadline decade deceased deduction delivery dental spa worrying destination develop diet
dirty distributor dividend dock donation drive dying earl easier easiest editing employed employer
estate excel expert expose extent fact factory fake farm farming father fellow fight filed fishing
flaw flower fly forge forth forum founder fred free fun function gain garage grass guest hard
hearing heart heating ideal image insider jane launch layer lease leasing lock marine media middle
motel national option parent parking pat patient paving pension plant player prize product quality
race react reader repair resign rick rose sam scale seller serve shipping site skill smart spend
stable staffing stan station stole store storm stream string strip stuart style suite survive
tablet tail tall tape ted test thought threat tie tight tina token towing trace tracked trading
trailer train training transmit trial trick truck uncle unlike waiver walker wall war watch wave
weigh wet white wife wine wording worker world writer
"""
DISTINCT_WORDS = frozenset(WORD_LIST.split())
