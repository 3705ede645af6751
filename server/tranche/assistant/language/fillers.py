"""Words that never change an answer. A word in no list makes a question unreadable."""

from tranche.assistant.language.phrases import list_words

FUNCTION_WORDS = """
a an the is are was were be been being am do does did done has have had having get got gotten
getting of in on at to for from with as into onto about around across within during among amongst
that this there here what where how we us our ourselves weve wed you your youre me id im ill
thats theres so far yet already even really actually any some one both either can could would will
should shall may might must then but though however well out up down back off way like such very
quite pretty kind sort than also else anything something stuff thing things itself whether while
because cause since whatever which whichever upon throughout toward towards via inside along amid
therefore thus hence although whereas whereby wherein therein thereof herein indeed itll thatll youd
youll youve wouldve anywhere somewhere wherever whenever whoever yourself themselves herself himself
somehow anyhow anymore meanwhile theirs yours heres wheres gotta kinda sorta lemme once despite
single
"""

REQUEST_WORDS = """
please pls plz plez kindly thanks thank thx ty tia hey hi hello yo hiya ok okay alright right sure
yes yeah yep um uh hmm oh ah lol btw fyi asap quick quickly real question curious wondering wonder
wanted want wanna need needs needed know tell give gimme lemme let lets grab fetch get check
checking confirm provide share help mind able possible sorry appreciate cheers dude man buddy bro
guys folks team morning afternoon evening great cool nice perfect awesome anyway anyways basically
honestly roughly approximately approx ballpark exact exactly precise actual generally currently
report chart graph plot table figure figures data results result record records entry entries item
items breakdown look looking think remember recall trying different unique distinct separate
individual specific particular various respective entire understand learn hear heard saw noticed
guess assume believe hoping hope love wish briefly simply literally totally definitely obviously
seriously truly probably maybe perhaps boss ceo cfo manager management meeting standup slide deck
presentation spreadsheet omg ugh damn hell heck wait oops nvm actually sir maam assistant tranche ai
bot dear greetings howdy sup ay ayo yall mate chief pal friend madam mam fam bruh bruv gang regards
welcome apologies pardon excuse bother bothering disturb grateful appreciated obliged glad happy
helpful useful handy wonderful lovely excellent fantastic brilliant fine gotcha understood noted
sweet yup ya nah er erm uhh umm huh haha lmao wtf tbh imo freaking fricking frickin friggin fucking
effing darn dang bloody absolutely certainly surely clearly essentially effectively specifically
particularly precisely officially formally successfully ultimately eventually finally originally
initially normally ordinarily presumably apparently possibly ideally hopefully additionally
furthermore moreover lastly firstly secondly separately respectively individually collectively
personally physically directly purely merely namely broadly urgently immediately promptly
straightaway needful revert inform enlighten clarify explain describe outline identify enumerate
itemize itemise quantify determine compute derive indicate specify furnish supply produce
prepare compile assemble gather retrieve obtain extract query search locate verify ascertain
establish tabulate visualize visualise illustrate disclose peek glance skim sense idea
picture feel gauge interested keen eager unsure doubt inquiry enquiry inquire enquire reckon forgot
forget thinking simple basic plain rough brief little bit tad sec minute format chartable visual
diagram relevant applicable pertinent corresponding said aforementioned aforesaid contractual
nominal absolute aggregated consolidated meaning ie eg correct true feeling together key completely
entirely fully soon original calendar
"""

VERBS = """
make made making take takes took taking come came coming go goes going went gone put sit sits
sitting seen saw seeing end ended ending wind wound hit land landed hold holding held carrying
carries running bring brought keep keeps kept give gave given giving logged recorded listed write
wrote writing written generate generated produce produced manage managed happen occurred exist
exists belong belongs tied linked related associated involved included contain regarding concerning
supposed set showing shown does use used process processed remains stands lying floating kicking
hanging lined secured obtained attached provided become became happens shows showed appear appears
seem seems gets comes finding found stay stayed staying remain
remained resting parked placed standing stood residing reside dealing dealt experienced experiencing
encountered incurred incur suffered registered captured stored saved posted reported reflected
represent represents represented representing constitute constitutes comprise comprises comprised
comprising consist consists consisting accounted attributable attributed pertaining relating respect
involving containing featuring possess possesses possessing maintain maintains maintained bearing
achieved achieve attained realized realised accomplished executed conducted undertaken considered
deemed classified categorized labeled labelled tagged designated racked rack clocked notched snagged
bagged nabbed chilling cooking brewing popping shaking rolling rolled occur occurs occurring
transpired resulted resulting getting gotten ends landing lands hits hitting puts putting brings
says saying said told telling talking spending juggling include includes including chasing bugging
cite cited
cites traced fallen
"""

NOUNS = """
book books company system house firm workspace board side time times moment point place guy guys
ones shape end pace category bucket pile bunch level rate wise basis period door doors
database crm platform organization organisation office operation department course span timeframe
window stretch instance instances occasion occasions event events matter matters aspect regard
purpose purposes sake reference context population universe set roster lineup radar hands hand
ballpark fellas dudes relationship partnership penny dime cent offender offenders
"""

COLLEAGUE = (
    "my|our boss|manager|partner|accountant|bookkeeper|auditor|cfo|ceo|controller|supervisor"
    "|colleague|lawyer"
)
FILLER_PHRASES = f"""
can|could|may|might|would i, i need|want|wanna|would|was|am|think|just|forget|forgot|mean|meant,
i not remember|know|recall, i not remember|recall, im not sure, let me know|see, remind me,
i have question, help me, for me, send|email|text|shoot me, by any chance, by way, if any,
if possible, if you can|could|would, when you get|have chance|sec|second|minute,
on file|hand|record, in system, we have, do we have, to see, need to know|see, real quick,
quick one|question|q, boss is? wants|asked|asking|needs, my book, my team|company|shop,
our book|end|side, as whole, out of curiosity, just curious|wondering|checking,
good morning|afternoon|evening, all right, one|1 more thing|question, first of all,
for monday|tuesday|wednesday|thursday|friday|morning|board|team|sales|weekly? meeting|call|standup,
at all, or not, or so, or what, thank you, can|could you see|check|find|show|pull, do you know,
any idea, i got|have meeting|call, all in all, no rush, if you not mind, you know,
can|could you share, please share, sounds good, one more, hang|hold on, in general, per se,
if there are|is any, i asked, was asking, would you mind, can|could you please? run|look|dig|put,
put together, dig up, figure out, work out, on call|phone|line with,
broker|iso is|was|keeps asking, asking|asked about|if|whether|when|why,
wants to know, just called, before|for|after meeting|call,
need|have to get back to?, good day, our|this shop, walk|take|talk|run me|us through,
go|run through with me, pull|gather|throw together, through door, state the|our, let me|us have|get,
all told|in|up, at end of day, in any case, in that case, in this case, for now, for record,
for reference, for my? own? records|reference|info|information|notes, for context, for starters,
to start|begin with?, to be honest|clear|exact|precise, just to be sure|clear|safe, make sure,
double check, sanity check, when you have time, whenever you can, at your earliest? convenience,
if it|its|that|thats is? not too? much? trouble|bother, if its|thats ok|okay|alright|possible,
if you please, if you have|get second|sec|minute|moment|chance|time, if you would be so? kind,
if i may|could|can, if so, if applicable|available, would|is it be? possible,
it would be great|helpful|nice|good|useful if?, id appreciate it? if?, i appreciate it if?,
id be grateful if, be so? kind|good enough? as? to, do me favor|favour|solid,
hook|hit|help me up|with|out, shoot|send|throw|toss me|us over, thank you so|very much,
thanks so|very much, thanks lot|bunch|million|again, many thanks, much appreciated,
thanks|thank you? in advance, no problem|worries, not worry, not seem to? find|see|remember|locate?,
not find|locate, i not find|see|tell|locate|understand, not sure, im new here?, i am new here?,
im|am not familiar, dumb|stupid|silly|basic|another|next|other question, second|2nd question,
new question, one|1 other thing, by chance, in other words, give or take, all things considered,
as far as you know|can, as you know, like i said, on my end, from you, with you, share with me|us,
give|get me|us sense|idea|feel, off top of your? head, in nutshell, in short|brief|words,
long story short, bottom line, at glance, high level, big picture, for good, so far as,
with regard|regards|respect to, in regard|regards|relation to, as regards|to|for,
in connection with, over|during course of, in|during|over span|space|period of,
sorry to bother|trouble|bug|disturb|interrupt you?, i hope youre|you are? well,
hope youre|you are? well, hope all is well, while youre|im at it, of course, you see, you guys,
lets say|see, i guess|suppose|reckon|believe|wonder|hope|see, got it, makes sense, good to know,
very good, thats good|great|helpful|fine|interesting, interesting, i have doubt|query, do needful,
kindly advise, please advise, by bank, by their bank, end|ended|wind|wound up, turn|turned out,
took|take place, accounted for, make|makes|made up, when you, give|tell|send|explain|say to me,
read me|out|off|back, read me off|out, read it|them out|off, meaning to ask, to ask you?, ask you,
may|can|could i ask, let me ask, i ask, how do|can i see|find|get|check|know|look,
where do|can i see|find|get|check, is that right|correct|true|accurate, is it true|correct,
am i right, correct me if im wrong, true or false, that is to say, i e,
{COLLEAGUE} says|said|thinks|claims|told, someone told me, i heard|hear, was told,
have|take look at?, work|deal|do business with, we work with, all way, behind us,
trouble|problem|issue|headache with, now that, is it fair to say, fair to say, on top of things,
{COLLEAGUE} is|was|has|keeps? wants|asked|asking|needs for|about|me?, go ahead and?, even though,
in spite of, seem to recall|remember, did i miss, have i missed, lost track,
if you had to pick|choose|say|guess, trouble|bother you for, give|need|want me? answer,
what are chances you can|could, while back|ago, with any luck, as usual, what is damage,
whats damage, any chance you? could|can?, off hand, offhand, im|am|was looking for, just? asked me,
request you to, out of interest, for my own? sanity|benefit|understanding|education,
while i have you, find|finding out, interested in, no need for details,
according to records|system|data|books, much obliged, in plain english|words|language|terms,
refresh|jog my memory, forgive|pardon|excuse my ignorance|english|typos|spelling,
sorry for my? english|typos|spelling, what im after is, all i need|want is, lets start|begin with,
first things first, first off|up, can|could|may i get|have, need|want exact|rough number|figure,
idea of, keep it short|simple|brief, quick favor|favour, before i forget|go|leave, curious about,
talk to me about, hit me with, lay it on me, not mind that?, you to share,
if it|its|that|thats is? not too much to ask, leave|leaving|go|head home|out? for day,
ballpark|rough|estimate is fine|ok|okay, hope youre|you are? doing well|good|great, out of,
that covers, while i was|im out|away|gone|off, while i was at lunch, give|tell|get me,
put my mind at ease|rest, as of current|todays date, subject to, bear|stay with me,
the 2 of them, care about, tracking, spent, on track, tho, on phone|line, estimated, re, regular,
ran, one another, each other, i am|was looking for, last question, 1|one last thing|question,
answer me? this, side note
"""

FILLERS = ", ".join([*f"{FUNCTION_WORDS} {REQUEST_WORDS} {VERBS} {NOUNS}".split(), FILLER_PHRASES])

# A short unknown word is corrected to no other filler, because "acme" is one error from "came".
SHORT_CORRECTIONS = frozenset(
    list_words(
        "what whats were have this that with from there about give tell does much many been need"
    )
)
