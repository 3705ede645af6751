"""Words that never change an answer. A word in no list makes a question unreadable."""

from tranche.assistant.language.phrases import list_words

FUNCTION_WORDS = """
a an the is are was were be been being am do does did done has have had having get got gotten
getting of in on at to for from with as into onto about around across within during among
amongst that this there here what where how we us our ours ourselves weve wed were you your youre
me id im ill its thats theres so far yet already even really actually any some one both either
can could would will should shall may might must then but though however well out up down back
off way like such very quite pretty kind sort than also else anything something stuff thing things
itself whether while because cause since whatever which whichever
"""

REQUEST_WORDS = """
please pls plz plez kindly thanks thank thx ty tia hey hi hello yo hiya ok okay alright right sure
yes yeah yep um uh hmm oh ah lol btw fyi asap quick quickly real question curious wondering
wonder wanted want wanna need needs needed know tell give gimme lemme let lets grab fetch get
check checking confirm provide share help mind able possible sorry appreciate cheers dude man
buddy bro guys folks team morning afternoon evening great cool nice perfect awesome anyway
anyways basically honestly roughly approximately approx ballpark exact exactly precise actual
generally currently report chart graph plot table figure figures data results result
record records entry entries item items breakdown look looking think remember recall trying
different unique distinct separate individual specific particular various respective entire
figure understand learn hear heard saw noticed guess assume believe hoping hope love wish quick
briefly simply literally totally definitely obviously seriously truly probably maybe perhaps
boss ceo cfo manager management meeting standup slide deck presentation spreadsheet omg ugh damn
hell heck hmm wait oops nvm actually sir maam assistant tranche ai bot
"""

VERBS = """
make made making take takes took taking come came coming go goes going went gone put sit sits
sitting seen saw seeing end ended ending wind wound hit land landed hold holding held carrying
carries running bring brought keep keeps kept give gave given giving logged recorded listed
charge charging charged write wrote writing written generate generated produce produced manage
managed happen occurred exist exists belong belongs tied linked related associated involved
included contain regarding concerning supposed set showing shown does use used process processed
remains stands lying floating kicking hanging lined went secured obtained attached provided gone
become became happens shows showed appear appears seem seems
"""

NOUNS = """
book books company shop system house firm workspace board side time times moment point place
guy guys ones shape end pace front category bucket pile batch bunch
level rate wise basis period
"""

FILLER_PHRASES = """
can|could|may|might|would i, i need|want|wanna|would|was|am|think|just|forget|forgot|mean|meant,
i dont remember|know|recall, i cant remember|recall, im not sure, let me know|see, remind me,
i have question, help me, for me, send|email|text|shoot me, by any chance, by way, if any,
if possible, if you can|could|would, when you get|have chance|sec|second|minute,
on file|hand|record,
in system, we have, do we have, to see, need to know|see, real quick, quick one|question|q,
my boss|manager|partner is? wants|asked|asking|needs, boss is? wants|asked|asking|needs, my book,
my team|company|shop, our book|end|side, as whole, out of curiosity,
just curious|wondering|checking,
good morning|afternoon|evening, all right, one|1 more thing|question, last thing|question,
first of all,
for monday|tuesday|wednesday|thursday|friday|morning|board|team|sales|weekly? meeting|call|standup,
at all, or not, or so, or what, thank you, can|could you see|check|find|show|pull, do you know,
any idea,
i got|have meeting|call, all in all, no rush, if you dont mind,
as percent, you know, can|could you share, please share, sounds good, one more, hang|hold on,
we started|began|opened, in general, per se, if there are|is any, i asked, was asking,
would you mind, can|could you please? run|look|dig|put, put together, dig up, figure out, work out,
on call|phone|line with, asking|asked about|if|whether|when|why, wants to know, just called,
before|for|after meeting|call,
need|have to get back to?
"""

FILLERS = ", ".join([*f"{FUNCTION_WORDS} {REQUEST_WORDS} {VERBS} {NOUNS}".split(), FILLER_PHRASES])

# A short unknown word is corrected to no other filler, because "acme" is one error from "came".
SHORT_CORRECTIONS = frozenset(
    list_words(
        "what whats were have this that with from there about give tell does much many been need"
    )
)
